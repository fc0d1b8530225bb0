import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Confirm } from '@/components/ui/Confirm';
import { LeaveQuestion } from '@/components/ui/LeaveQuestion';
import { ErrorNotice, Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import type { Upload } from '@/hooks/media/useUpload';
import { t, useT } from '@/lib/i18n';

interface SaveBarProps {
  draft: { dirty: boolean; onDevice: boolean; discard: () => void };
  upload?: Pick<Upload, 'busy' | 'failed' | 'cancel'>;
  saving: { isPending: boolean; isSuccess: boolean; error: unknown; reset: () => void };
  /** Something that the server doesn't have yet, and so can be saved unchanged. */
  isNew?: boolean;
  label?: string;
  onSave: () => unknown;
  /** A second way to save. */
  other?: { label: string; onSave: () => unknown };
}

export function SaveBar({
  draft,
  upload,
  saving,
  isNew,
  label = t('common.save'),
  onSave,
  other,
}: SaveBarProps) {
  const t = useT();
  const [discarding, setDiscarding] = useState(false);
  const notKept = draft.onDevice ? undefined : t('editor.draft.notKept');

  // Until the screen has slid away, another press would make a second one.
  const busy = saving.isPending || (isNew === true && saving.isSuccess);
  const disabled = upload?.busy === true || !(draft.dirty || isNew);

  function status() {
    if (upload?.busy) return t('editor.draft.waitingForUpload');
    if (upload?.failed) return t('editor.draft.uploadFailed');
    if (draft.dirty) return t(draft.onDevice ? 'editor.draft.kept' : 'editor.draft.unsaved');
    return isNew ? '' : t('editor.draft.allSaved');
  }

  function discard() {
    setDiscarding(false);
    upload?.cancel();
    saving.reset();
    draft.discard();
  }

  return (
    <>
      {notKept ? <Notice tone="danger" message={notKept} /> : null}
      {draft.dirty && <ErrorNotice error={saving.error} />}
      <View className="flex-row flex-wrap items-center justify-end gap-x-3 gap-y-1">
        <Text
          variant="meta"
          role="status"
          {...(upload?.failed && { tone: 'danger' })}
          className={status() ? 'min-w-[5.5rem] flex-1' : undefined}
        >
          {status()}
        </Text>
        {draft.dirty && !saving.isPending && (
          <Button
            label={t('editor.draft.discard')}
            look="plain"
            compact
            onPress={() => setDiscarding(true)}
          />
        )}
        {/* The two ways to save move to a second line together. */}
        <View className="max-w-full flex-row flex-wrap items-center justify-end gap-x-3 gap-y-1">
          {other && (
            <Button
              label={other.label}
              look="plain"
              compact
              className="max-w-[6rem] sm:max-w-full sm:px-2"
              disabled={disabled || busy}
              onPress={other.onSave}
            />
          )}
          <Button
            label={label}
            className={other ? 'sm:min-w-24' : 'min-w-24'}
            busy={busy}
            disabled={disabled}
            onPress={onSave}
          />
        </View>
      </View>
      <Confirm
        open={discarding}
        destructive
        title={t('editor.draft.discardQuestion')}
        message={t('editor.draft.discardHelp')}
        confirmLabel={t('editor.draft.discardChanges')}
        onConfirm={discard}
        onClose={() => setDiscarding(false)}
      />
      <LeaveQuestion loss={notKept ?? (upload?.busy ? t('editor.draft.leaveUpload') : undefined)} />
    </>
  );
}
