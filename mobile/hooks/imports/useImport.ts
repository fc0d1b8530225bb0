import type { Course } from '@pathlamp/domain/courses';
import type { Endpoint, InputOf } from '@pathlamp/domain/endpoint';
import { importsApi, problemWithDocument } from '@pathlamp/domain/imports';
import { translate } from '@pathlamp/locales/message';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { useClient, useServices } from '@/hooks/client/useServices';
import { t } from '@/lib/i18n';
import { Refused } from '@/services/api/errors';
import { refresh } from '@/services/client/queries';
import { readsShowing } from '@/services/client/readsShowing';
import { sendDocument } from '@/services/imports/sendDocument';
import type { ChosenFile } from '@/services/media/pickDocument';

const SAME_IMPORT_FOR_MS = 60 * 60_000;

/** Sends a document twice: to see the lessons that it would make, and then to make them. */
export function useImport() {
  const { origin } = useServices();
  const client = useClient();
  const [sentBytes, setSentBytes] = useState(0);
  const running = useRef<AbortController>(undefined);
  useEffect(() => () => running.current?.abort(), []);

  function send<E extends Endpoint>(endpoint: E, input: InputOf<E>, file: ChosenFile, key?: string) {
    setSentBytes(0);
    running.current = new AbortController();
    const options = { signal: running.current.signal, onProgress: setSentBytes, origin, idempotencyKey: key };
    return client.withToken((token) => sendDocument(endpoint, input, file, { ...options, token }));
  }

  const preview = useMutation({
    async mutationFn(file: ChosenFile) {
      const problem = problemWithDocument(file);
      if (problem) throw new Refused(415, 'wrong_type', translate(t, problem));
      return send(importsApi.preview, {}, file);
    },
  });
  const create = useMutation({
    mutationFn: ({ file, ...input }: InputOf<typeof importsApi.create> & { file: ChosenFile }) =>
      client.sendOnce<Course>({
        name: `${importsApi.create.path} ${file.bytes}`,
        lifetimeMs: SAME_IMPORT_FOR_MS,
        creates: true,
        send: (key) => send(importsApi.create, input, file, key),
      }),
    onSettled: () => void refresh(client.queryClient, readsShowing.courseLists),
  });

  function cancel() {
    running.current?.abort();
    (preview.isPending ? preview : create).reset();
  }

  return { preview, create, sentBytes, cancel };
}

export type Importing = ReturnType<typeof useImport>;
