// A phone's app holds all of its code.

/** Runs an `import()` that someone is waiting for. */
export const loadCode = <Code>(load: () => Promise<Code>) => load();

/** Stores the app so that it can start with no connection. */
export const keepApp = () => undefined;

/** Resolves once a PDF can be opened with no connection, also after a restart. */
export const keepPdfReader = (load: () => Promise<unknown>) => load();
