/** Notes, questions and replies that have been typed and not sent. They are too private to be kept on the device. */
export const unsentWords = new Map<`${string}/${string}`, string>();

export function forgetUnsentWords(userId: string) {
  for (const key of unsentWords.keys()) if (key.startsWith(userId)) unsentWords.delete(key);
}
