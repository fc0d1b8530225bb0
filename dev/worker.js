import { register } from 'tsx/esm/api';

// A thread doesn't inherit its parent's way of loading TypeScript.
register();

export default (await import('../backend/worker.ts')).default;
