import { addLogo, aDisc } from '../../support/logos';
import { formWith } from '../../support/world';
import { ADMINS, EVERYONE } from './stage';

export default {
  'GET /logos/:key': [
    EVERYONE,
    async ({ church }) => [`/logos/${(await addLogo(church, await aDisc())).key}`],
  ],
  'POST /churches/:churchId/logo': [
    ADMINS,
    async ({ church }) => [`/churches/${church.id}/logo`, formWith(await aDisc(), 'logo.png')],
  ],
  'DELETE /churches/:churchId/logo': [ADMINS, ({ church }) => [`/churches/${church.id}/logo`]],
};
