import axios from 'axios';
import type { PickedFile } from './pickDocument';
import type { TransferOptions } from './transfer';

export interface UploadRequest extends Required<TransferOptions> {
  url: string;
  headers: Record<string, string>;
}

export function postForm(
  { uri, blob }: Pick<PickedFile, 'uri' | 'blob'>,
  { url, headers, signal, onProgress }: UploadRequest,
  fields: Record<string, string> = {},
) {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) form.append(name, value);
  // React Native's form takes a file by its address. The server goes by neither name nor type.
  form.append('file', blob ?? ({ uri, name: 'upload', type: 'application/octet-stream' } as unknown as Blob));
  return axios.post<unknown>(url, form, {
    headers,
    signal,
    validateStatus: null,
    onUploadProgress: ({ loaded }) => onProgress(loaded),
  });
}
