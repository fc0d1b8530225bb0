import { openAsBlob } from 'node:fs';
import path from 'node:path';
import { type Endpoint, type InputOf, locate, type ReplyOf, takesBody } from '@pathlamp/domain/endpoint';
import { mediaApi } from '@pathlamp/domain/media';

/** An endpoint and its input, as they go over HTTP. */
export function httpRequest<E extends Endpoint>(endpoint: E, input: InputOf<E>, token?: string) {
  const { url, fields } = locate(endpoint, input);
  const body = takesBody(endpoint) ? JSON.stringify(fields) : undefined;
  const given = Object.entries(body ? {} : fields).filter(([, value]) => value !== undefined);
  const query = new URLSearchParams(given.map(([name, value]) => [name, String(value)])).toString();
  const headers: Record<string, string> = {
    ...(body && { 'Content-Type': 'application/json' }),
    ...(token && { Authorization: `Bearer ${token}` }),
  };
  return { method: endpoint.method, path: `/api${url}${query && `?${query}`}`, headers, body };
}

/** Calls a running server as one person, and throws on a refusal. */
export function apiClient(origin: string, token?: string) {
  async function send<Reply>({ path: address, ...request }: RequestInit & { path: string }) {
    const response = await fetch(origin + address, request);
    const text = await response.text();
    if (!response.ok) throw new Error(`${request.method} ${address} gave ${response.status}: ${text}`);
    return (text ? JSON.parse(text) : undefined) as Reply;
  }

  function sendFile<E extends Endpoint>(endpoint: E, input: InputOf<E>, file: Blob, name = 'upload') {
    const body = new FormData();
    body.append('file', file, name);
    return send<ReplyOf<E>>({
      ...httpRequest(endpoint, input),
      headers: { Authorization: `Bearer ${token}` },
      body,
    });
  }

  return {
    call: <E extends Endpoint>(endpoint: E, input: InputOf<E>) =>
      send<ReplyOf<E>>(httpRequest(endpoint, input, token)),
    sendFile,
    upload: async (file: string) =>
      sendFile(mediaApi.upload, {}, await openAsBlob(file), path.basename(file)),
  };
}

export type ApiClient = ReturnType<typeof apiClient>;
