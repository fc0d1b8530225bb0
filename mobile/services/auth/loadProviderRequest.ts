import { loadCode } from '@/services/code/loadCode';

/** Only someone who is offered Google or Apple fetches their libraries. */
export const loadProviderRequest = () => loadCode(() => import('./providerRequest'));
