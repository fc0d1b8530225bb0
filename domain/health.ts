import { endpoint, replies } from './endpoint';
import { noInput } from './fields';

export const healthApi = {
  check: endpoint({
    method: 'GET',
    path: '/health',
    access: 'anyone',
    input: noInput,
    reply: replies<{ status: 'ok' }>(),
  }),
};
