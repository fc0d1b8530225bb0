import type { Answer } from '@pathlamp/domain/answers';
import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { View } from 'react-native';
import { Remark } from '@/components/tracking/Remark';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Confirm } from '@/components/ui/Confirm';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useChangeSharing, useDeleteNote } from '@/hooks/answers/useNotes';
import { dotted, shortDay } from '@/lib/format';
import { useT } from '@/lib/i18n';
import { toast } from '@/lib/toast';
import { isRefusal, messageOf } from '@/services/api/errors';

export function NoteCard({ note }: { note: Answer & { lessonOpens: boolean } }) {
  const t = useT();
  const [asking, setAsking] = useState(false);
  const [erase, sharing] = [useDeleteNote(note), useChangeSharing()];
  const { courseId, lessonId, questionId, shared } = note;
  const title = note.prompt || t('answers.myNote');
  const close = () => setAsking(false);
  // The question would cover the new words, which are to be read before it is asked again.
  function showChange(error: unknown) {
    if (!isRefusal(error, 'stale_version')) return;
    close();
    erase.reset();
    toast(error.message, 'error');
  }
  return (
    <Card className="gap-1.5 px-4 pb-1 pt-4">
      <Text variant="meta" tone="gold-ink">
        {dotted(note.lessonTitle, shortDay(note.updatedAt))}
      </Text>
      <Text variant="strong" heading={3}>
        {title}
      </Text>
      <Text selectable>{note.text}</Text>
      <View className="-mr-2.5 flex-row items-center">
        <View className="flex-1">
          <Remark
            icon={shared ? Users : Lock}
            tone="quiet"
            text={t(shared ? 'answers.marks.shared' : 'answers.private')}
          />
        </View>
        {note.lessonOpens && (
          <IconButton
            icon={Pencil}
            label={t('answers.notes.open', { title })}
            tone="soft"
            onPress={() =>
              router.navigate(`/course/${courseId}/lesson/${lessonId}?show=${questionId ?? 'note'}`)
            }
          />
        )}
        <IconButton
          icon={Trash}
          label={t('answers.notes.delete', { title })}
          tone="soft"
          onPress={() => setAsking(true)}
        />
      </View>
      {shared && (
        <Button
          label={t('answers.notes.unshare')}
          look="plain"
          compact
          className="-mt-3 self-start"
          busy={sharing.isPending}
          onPress={() =>
            sharing.mutate(
              { lessonId, questionId, shared: false, seen: { lessonTitle: note.lessonTitle } },
              { onError: (error) => toast(messageOf(error), 'error') },
            )
          }
        />
      )}
      <Confirm
        open={asking}
        destructive
        title={t(questionId ? 'answers.notes.deleteAnswer' : 'answers.notes.deleteNote')}
        message={t('answers.notes.deleteHelp', { title: note.lessonTitle })}
        confirmLabel={t('answers.notes.deleteConfirm')}
        busy={erase.isPending}
        error={erase.error}
        onConfirm={() =>
          erase.mutate(
            { answerId: note.id, version: note.version },
            { onSuccess: close, onError: showChange },
          )
        }
        onClose={close}
      />
    </Card>
  );
}
