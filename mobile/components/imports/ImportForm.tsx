import { zodResolver } from '@hookform/resolvers/zod';
import { type Course, courseFields } from '@pathlamp/domain/courses';
import { type ImportPreview, type Split, titleFromFileName } from '@pathlamp/domain/imports';
import { router } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import ImageOff from 'lucide-react-native/icons/image-off';
import ListChecks from 'lucide-react-native/icons/list-checks';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { courseListAddress } from '@/components/editor/addresses';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Chips } from '@/components/ui/Chips';
import { IconButton } from '@/components/ui/IconButton';
import { ErrorNotice, Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { TapGuard } from '@/components/ui/TapGuard';
import { Text } from '@/components/ui/Text';
import { FormField } from '@/components/ui/TextField';
import type { Importing } from '@/hooks/imports/useImport';
import { dotted, formatSize } from '@/lib/format';
import { t, useT } from '@/lib/i18n';
import { toast } from '@/lib/toast';
import type { ChosenFile } from '@/services/media/pickDocument';
import { ImportProgress } from './ImportProgress';

const SHOWN_AT_FIRST = 60;

const nameOf = (split: Split) =>
  split === 'none' || split === 'title'
    ? t(`imports.splits.${split}`)
    : t('imports.splits.heading', { level: split });

function LessonTitles({ titles }: { titles: string[] }) {
  const t = useT();
  const [shown, setShown] = useState(SHOWN_AT_FIRST);
  return (
    <Section title={t('courses.lessonCount', { count: titles.length })} icon={ListChecks}>
      <Card role="list" className="py-2">
        {titles.slice(0, shown).map((title, index) => (
          <View key={index} role="listitem" className="flex-row items-baseline gap-3 px-4 py-2">
            <Text variant="control" tone="gold-ink" className="min-w-6 text-right">
              {index + 1}
            </Text>
            <Text className="flex-1">{title}</Text>
          </View>
        ))}
      </Card>
      {shown < titles.length && (
        <Button
          label={t('imports.showAll', { total: titles.length })}
          look="plain"
          compact
          onPress={() => setShown(Infinity)}
        />
      )}
    </Section>
  );
}

interface ImportFormProps {
  churchId: string | undefined;
  file: ChosenFile;
  preview: ImportPreview;
  importing: Importing;
  onChooseAnother: () => unknown;
}

export function ImportForm({ churchId, file, preview, importing, onChooseAnother }: ImportFormProps) {
  const t = useT();
  const { create } = importing;
  const { splits, pictures, picturesLeftOut } = preview;
  const [splitAt, setSplitAt] = useState(preview.suggested);
  const titles = splits.find((split) => split.splitAt === splitAt)?.titles ?? [];
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(courseFields.pick({ title: true })),
    defaultValues: { title: preview.title ?? titleFromFileName(file.name) ?? '' },
  });

  function onSuccess({ id }: Course) {
    toast(t('imports.done'));
    router.replace(`/editor/${id}`);
  }
  const submit = handleSubmit(({ title }) =>
    create.mutate({ file, churchId, title, splitAt }, { onSuccess }),
  );

  const footer = create.isPending ? (
    <>
      <ImportProgress title={t('imports.making')} file={file} importing={importing} />
      <TapGuard />
    </>
  ) : (
    <>
      <ErrorNotice error={create.error} />
      <Button
        label={t('imports.create', { count: titles.length })}
        busy={create.isSuccess}
        onPress={submit}
      />
    </>
  );

  return (
    <Screen title={t('imports.title')} parent={courseListAddress(churchId)} footer={footer}>
      <Card style={{ pointerEvents: create.isPending ? 'none' : 'auto' }}>
        <Row
          icon={FileText}
          title={file.name}
          detail={dotted(formatSize(file.bytes), pictures > 0 && t('imports.pictures', { count: pictures }))}
          trailing={
            <IconButton
              icon={RefreshCw}
              label={t('imports.chooseAnother')}
              tone="soft"
              onPress={onChooseAnother}
            />
          }
        />
        <View className="gap-4 border-t border-line p-4">
          <FormField control={control} name="title" label={t('editor.title')} readOnly={create.isPending} />
          {splits.length > 1 ? (
            <View className="gap-2">
              <Text variant="control" aria-hidden>
                {t('imports.splitAt')}
              </Text>
              <Chips
                label={t('imports.splitAt')}
                options={splits.map((split) => ({ value: split.splitAt, label: nameOf(split.splitAt) }))}
                value={splitAt}
                onChange={setSplitAt}
              />
            </View>
          ) : (
            <Text variant="meta">{t('imports.noHeadings')}</Text>
          )}
        </View>
      </Card>
      {picturesLeftOut > 0 && (
        <Notice tone="idle" icon={ImageOff} message={t('imports.leftOut', { count: picturesLeftOut })} />
      )}
      <LessonTitles key={splitAt} titles={titles} />
    </Screen>
  );
}
