import { File, UploadType } from 'expo-file-system';
import { Platform } from 'react-native';
import type { PickedFile } from './pickDocument';
import { postForm, type UploadRequest } from './postForm';

/** On iOS a form holds its file in memory twice, so video is streamed from the disk instead. */
export async function sendFile(file: PickedFile, request: UploadRequest) {
  if (Platform.OS !== 'ios' || file.kind !== 'video') return postForm(file, request);
  const { url, onProgress, ...options } = request;
  const { body, ...reply } = await new File(file.uri).upload(url, {
    ...options,
    uploadType: UploadType.MULTIPART,
    fieldName: 'file',
    onProgress: ({ bytesSent }) => onProgress(bytesSent),
  });
  return { ...reply, data: JSON.parse(body) as unknown };
}
