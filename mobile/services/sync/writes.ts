/** Names the writes of one kind about one thing, such as the progress in a lesson. */
export interface WriteName {
  kind: string;
  subject: string;
}

export interface QueuedWrite<Payload = unknown> extends WriteName {
  /** Its name on the device, and its idempotency key. */
  key: string;
  /** Counted rather than timed, since the device's clock may jump. */
  order: number;
  payload: Payload;
  /** It isn't sent while any such write is still in the queue. */
  waitsFor?: WriteName;
  /** The server's message, once it has refused the write. */
  refusal?: string;
}

export interface WriteKind<Payload = unknown, Answer = unknown> {
  name: string;
  subjectOf(payload: Payload): string;
  /** Folds an unsent write about the same subject into a newer one, or gives nothing to have both sent. */
  merge(older: Payload, newer: Payload): Payload | undefined;
  /** Sends it, and puts the reply into the cached reads. */
  send(payload: Payload, idempotencyKey: string): Promise<void>;
  /** The server's answer as it will be once it has these writes, given oldest first. */
  overlay(answer: Answer, payloads: Payload[]): Answer;
  /** Says what wasn't saved. */
  describeRefused(payload: Payload): string;
  /** A refused one is made afresh on its own screen, and never sent again as it was. */
  refusalIsFinal?: true;
}

export const isNamed = (write: WriteName, name: WriteName | undefined) =>
  write.kind === name?.kind && write.subject === name.subject;

export const isRefused = (write: QueuedWrite) => write.refusal !== undefined;

const awaitedBy = (write: QueuedWrite, queue: QueuedWrite[]) =>
  write.waitsFor ? queue.filter((other) => isNamed(other, write.waitsFor)) : [];

export const isSendable = (write: QueuedWrite, queue: QueuedWrite[]) =>
  !isRefused(write) && awaitedBy(write, queue).length === 0;

/** Whether it is on its way: not refused, and not waiting for one that was. */
function isPending(write: QueuedWrite, queue: QueuedWrite[]): boolean {
  return !isRefused(write) && awaitedBy(write, queue).every((other) => isPending(other, queue));
}

export function pendingPayloads<Payload>(queue: QueuedWrite[], kind: WriteKind<Payload>) {
  return queue.flatMap((write) =>
    write.kind === kind.name && isPending(write, queue) ? [write.payload as Payload] : [],
  );
}
