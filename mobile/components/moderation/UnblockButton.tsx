import type { BlockedAuthor } from '@pathlamp/domain/moderation';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { useUnblockAuthor } from '@/hooks/moderation/useModeration';
import { useT } from '@/lib/i18n';
import { toast } from '@/lib/toast';
import { messageOf } from '@/services/api/errors';

export function UnblockButton({ block, look }: { block: BlockedAuthor; look: ButtonProps['look'] }) {
  const t = useT();
  const { publisherId, churchName, courseTitle } = block;
  const unblock = useUnblockAuthor();
  return (
    <Button
      label={t('moderation.blockAuthor.undo')}
      aria-label={
        churchName
          ? t('moderation.blockAuthor.undoFor', { author: churchName })
          : t('moderation.blockAuthor.undoForAuthorOf', { title: courseTitle })
      }
      look={look}
      compact
      busy={unblock.isPending}
      onPress={() =>
        unblock.mutate({ publisherId }, { onError: (error) => toast(messageOf(error), 'error') })
      }
    />
  );
}
