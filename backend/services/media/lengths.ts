import type { Services } from '../../context';
import { recountCourse } from '../../queries/courses/courses';
import { correctLength, markMeasured, selectUnmeasured } from '../../queries/media/lengths';

const PER_RUN = 100;

/** Mends the lengths that earlier releases misread, with which a lesson could never be completed. */
export async function measureOldRecordings(
  { db, workers, mediaStore, log, clock }: Services,
  stopping: AbortSignal,
) {
  for (const { key, durationSec: stored } of await selectUnmeasured(db, PER_RUN)) {
    if (stopping.aborted) return;
    const measured = await workers.run('identifyMedia', mediaStore.pathOf(key)).then(
      ({ durationSec }) => durationSec,
      ({ message }: Error) => log.warn({ key, reason: message }, 'A stored recording can’t be read'),
    );
    if (measured && measured !== stored) {
      await db.transaction(async (inner) => {
        for (const { id } of await correctLength(inner, key, measured))
          await recountCourse(inner, id, clock());
      });
    }
    await markMeasured(db, key);
  }
}
