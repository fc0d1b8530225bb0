import type { Block } from '@pathlamp/domain/moderation';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { useUnblockAuthor } from '@/hooks/moderation';
import { toast } from '@/lib/toast';
import { t } from '@/locales';
import { messageOf } from '@/services/errors';

export function UnblockButton({ block, look }: { block: Block; look: ButtonProps['look'] }) {
  const { publisherId, churchName, courseTitle } = block;
  const unblock = useUnblockAuthor();
  const author = churchName ?? t('marketplace.block.authorOf', { title: courseTitle });
  return (
    <Button
      label={t('marketplace.block.undo')}
      aria-label={t('marketplace.block.undoFor', { author })}
      look={look}
      compact
      busy={unblock.isPending}
      onPress={() =>
        unblock.mutate({ publisherId }, { onError: (error) => toast(messageOf(error), 'error') })
      }
    />
  );
}
