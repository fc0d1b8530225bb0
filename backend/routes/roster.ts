import { MEGABYTE } from '@pathlamp/domain/media';
import { MAX_ROSTER_MB, rosterApi, rosterChoices } from '@pathlamp/domain/roster';
import { type Message, message } from '@pathlamp/locales/message';
import { ZodError } from 'zod';
import { receiveForm } from '../middleware/form';
import { invalid } from '../refusal';
import { importRoster, listImports, undoImport } from '../services/roster/roster';
import { rawRoute, route } from './route';

const BAD_CHOICES = message('roster.errors.badChoices');
const LIMIT = {
  maxBytes: MAX_ROSTER_MB * MEGABYTE,
  tooLarge: message('roster.errors.tooLarge', { max: MAX_ROSTER_MB }),
};

function readChoices(json = '{}') {
  try {
    return rosterChoices.parse(JSON.parse(json), { error: () => BAD_CHOICES });
  } catch (error) {
    throw invalid(error instanceof ZodError ? (error.issues[0]?.message as Message) : BAD_CHOICES);
  }
}

export const rosterRoutes = [
  rawRoute(rosterApi.import, async (call, { churchId, dryRun }, _grant, { request, response }) => {
    const { file, fields } = await receiveForm(request, LIMIT);
    const choices = readChoices(fields.get('choices'));
    response.type('json').send(await importRoster(call, { churchId, file, choices }, dryRun));
  }),
  route(rosterApi.imports, listImports),
  route(rosterApi.undo, undoImport),
];
