import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Confirm } from '@/components/ui/Confirm';
import { ErrorNotice, Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import type { Upload } from '@/hooks/upload';
import { t } from '@/locales';

/** A draft makes leaving safe. This asks only when something would be lost all the same. */
function LeaveQuestion({ loss }: { loss: string | undefined }) {
  const navigation = useNavigation();
  const [asked, setAsked] = useState<{ leave: () => void }>();
  usePreventRemove(loss !== undefined, ({ data }) =>
    setAsked({ leave: () => navigation.dispatch(data.action) }),
  );
  // The upload may end, or the save succeed, while the question is open.
  useEffect(() => {
    if (!loss) asked?.leave();
  }, [asked, loss]);
  if (!asked || !loss) return null;
  return (
    <Confirm
      open
      destructive
      title={t('editor.draft.leaveQuestion')}
      message={loss}
      confirmLabel={t('editor.draft.leave')}
      onConfirm={asked.leave}
      onClose={() => setAsked(undefined)}
    />
  );
}

interface SaveBarProps {
  draft: { dirty: boolean; onDevice: boolean; discard: () => void };
  upload: Upload;
  saving: { isPending: boolean; isSuccess: boolean; error: unknown; reset: () => void };
  /** Something that the server doesn't have yet, and so can be saved unchanged. */
  isNew?: boolean;
  label?: string;
  onSave: () => unknown;
}

export function SaveBar({ draft, upload, saving, isNew, label = t('common.save'), onSave }: SaveBarProps) {
  const [discarding, setDiscarding] = useState(false);
  const notKept = draft.onDevice ? undefined : t('editor.draft.notKept');

  function status() {
    if (upload.busy) return t('editor.draft.waitingForUpload');
    if (draft.dirty) return t(draft.onDevice ? 'editor.draft.kept' : 'editor.draft.unsaved');
    return isNew ? '' : t('editor.draft.allSaved');
  }

  function discard() {
    setDiscarding(false);
    upload.cancel();
    saving.reset();
    draft.discard();
  }

  return (
    <>
      {notKept ? <Notice tone="danger" message={notKept} /> : null}
      {draft.dirty && <ErrorNotice error={saving.error} />}
      <View className="flex-row flex-wrap items-center justify-end gap-x-4 gap-y-1">
        <Text variant="meta" role="status" className="min-w-[5.5rem] flex-1">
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
        <Button
          label={label}
          className="min-w-24"
          // Until the screen has slid away, another press would make a second one.
          busy={saving.isPending || (isNew && saving.isSuccess)}
          disabled={upload.busy || !(draft.dirty || isNew)}
          onPress={onSave}
        />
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
      <LeaveQuestion loss={notKept ?? (upload.busy ? t('editor.draft.leaveUpload') : undefined)} />
    </>
  );
}
