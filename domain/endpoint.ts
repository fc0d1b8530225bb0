import type * as z from 'zod';

/** Who may call an endpoint. The server's permissions module gives each word its meaning. */
export type Access =
  | 'anyone'
  | 'signedIn'
  | 'churchMember'
  | 'overseer'
  | 'churchLeader'
  | 'churchAdmin'
  | 'selfOrChurchAdmin'
  | 'boardViewer'
  | 'groupManager'
  | 'groupOverseer'
  | 'noticeWriter'
  | 'attendanceMarker'
  | 'meetingOverseer'
  | 'pathwayOverseer'
  | 'pathwayEditor'
  | 'courseCreator'
  | 'courseViewer'
  | 'courseLearner'
  | 'courseEditor'
  | 'courseOverseer'
  | 'lessonReader'
  | 'lessonLearner'
  | 'lessonEditor'
  | 'lessonOverseer'
  | 'answerWriter'
  | 'mediaViewer';

declare const replyType: unique symbol;
interface ReplyMarker<Reply> {
  readonly [replyType]?: Reply;
}

export interface Endpoint<Input extends z.ZodType = z.ZodType, Reply = unknown, Who extends Access = Access> {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Under `/api`. Each `:name` is a field of the input; the rest travel in the query or the body. */
  path: string;
  access: Who;
  input: Input;
  reply: ReplyMarker<Reply>;
  status?: 201;
  /** A write that is safe to run twice, so that no reply is stored for its idempotency key. */
  repeatable?: true;
  /** Its body is a multipart form with a `file`, so its other fields travel in the query. */
  takesFile?: true;
  /** Its work may outlast the time for which the app usually waits. */
  slow?: true;
}

/** How long the app and the server keep the line open while a `slow` endpoint works in silence. */
export const SLOW_TIMEOUT_MS = 5 * 60_000;

export type InputOf<E extends Endpoint> = z.input<E['input']>;
export type ParsedInputOf<E extends Endpoint> = z.output<E['input']>;
export type ReplyOf<E extends Endpoint> = E['reply'] extends ReplyMarker<infer Reply> ? Reply : never;

export function endpoint<Input extends z.ZodType, Reply, Who extends Access>(
  declaration: Endpoint<Input, Reply, Who>,
) {
  return declaration;
}

export function replies<Reply = void>(): ReplyMarker<Reply> {
  return {};
}

export function takesBody({ method, takesFile }: Pick<Endpoint, 'method' | 'takesFile'>) {
  return method !== 'GET' && method !== 'DELETE' && !takesFile;
}

/** Fills an endpoint's path from its input and returns the fields that are left over. */
export function locate<E extends Endpoint>({ path }: E, input: InputOf<E>) {
  const fields = new Map(Object.entries(input as Record<string, unknown>));
  const url = path.replace(/:(\w+)/g, (_match, name: string) => {
    const value = String(fields.get(name));
    fields.delete(name);
    return encodeURIComponent(value);
  });
  return { url, fields: Object.fromEntries(fields) };
}

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

/** What a refusal may tell a program, besides its code. */
export interface ErrorDetails {
  accountDeleted?: true;
  /** With `key_reused`: what the request that first used the key was answered. */
  earlierReply?: unknown;
  /** Those of the people named in the request for whom it was refused. */
  memberIds?: string[];
}

export interface ErrorReply {
  error: { code: string; message: string } & ErrorDetails;
}

/** On every API reply, so that the app can tell it from a Wi-Fi login page or a proxy's error. */
export const API_HEADER = 'pathlamp-api';

/** How long the server remembers an idempotency key. */
export const KEY_LIFETIME_DAYS = 7;
