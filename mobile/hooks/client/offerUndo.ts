import { t } from '@/lib/i18n';
import { toast } from '@/lib/toast';
import { isRetryable, messageOf } from '@/services/api/errors';

/** Says what was done, beside Undo. `undo` may be a write's `mutateAsync`, which outlasts its screen. */
export function offerUndo(message: string, undo: () => Promise<unknown>) {
  const action = { label: t('common.undo'), onPress };

  async function onPress() {
    try {
      await undo();
      toast(t('common.undone'));
    } catch (error) {
      toast(
        t('common.notUndone', { reason: messageOf(error) }),
        'error',
        isRetryable(error) ? action : undefined,
      );
    }
  }

  toast(message, 'success', action);
}
