import { logosApi } from '@pathlamp/domain/logos';
import { maxBytes, TOO_LARGE_MESSAGE } from '@pathlamp/domain/media';
import { receiveForm } from '../middleware/form';
import { getLogo, uploadLogo, removeLogo } from '../services/logos/logos';
import { route } from './route';

const LIMIT = { maxBytes: maxBytes('image'), tooLarge: TOO_LARGE_MESSAGE };

export const logoRoutes = [
  route(logosApi.get, getLogo),
  route(logosApi.save, (call, change, _grant, { request }) =>
    uploadLogo(call, change, async () => (await receiveForm(request, LIMIT)).file),
  ),
  route(logosApi.remove, removeLogo),
];
