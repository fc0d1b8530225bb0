import { type Ask, asksApi } from '@pathlamp/domain/asks';
import type { ParsedInputOf } from '@pathlamp/domain/endpoint';
import type { QueryClient } from '@tanstack/react-query';
import { t } from '@/lib/i18n';
import type { Caller } from '../client/caller';
import { changeCachedWork } from '../questions/cachedWork';
import type { WriteKind } from '../sync/writes';

export interface UnsentAsk {
  lessonTitle: string;
  write: ParsedInputOf<typeof asksApi.send>;
}

/** One that has yet to reach the server has only its id and text. */
export type OwnAsk = Pick<Ask, 'id' | 'text'> & Partial<Ask>;

export function createAskWrites({ call }: Caller, queryClient: QueryClient): WriteKind<UnsentAsk, OwnAsk[]> {
  return {
    name: 'ask',
    subjectOf: ({ write }) => write.lessonId,
    merge: () => undefined,
    async send({ write }) {
      const sent = await call(asksApi.send, write);
      await changeCachedWork(queryClient, write.lessonId, (work) => ({
        ...work,
        asks: [...work.asks.filter(({ id }) => id !== sent.id), sent],
      }));
    },
    overlay: (asks, unsent) => [
      ...asks,
      ...unsent.flatMap(({ write: { askId, text } }) =>
        asks.some(({ id }) => id === askId) ? [] : { id: askId, text },
      ),
    ],
    describeRefused: ({ lessonTitle }) => t('asks.refused', { title: lessonTitle }),
  };
}
