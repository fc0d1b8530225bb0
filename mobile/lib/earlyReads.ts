interface EarlyRead {
  userId: string;
  queryKey: [path: string, input: object];
  data: unknown;
}

const page = globalThis as { earlyReads?: EarlyRead[] };

/** What the page read from the server while the app was on its way. The two are separate scripts. */
export const earlyReads = (page.earlyReads ??= []);
