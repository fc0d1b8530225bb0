import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import Eye from 'lucide-react-native/icons/eye';
import { type ReactNode, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '@/components/ui/Button';
import { Overlay } from '@/components/ui/Dialog';
import { IconButton } from '@/components/ui/IconButton';
import { Footer } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useT } from '@/lib/i18n';
import { QuestionList, type QuestionListProps } from './QuestionList';

interface QuestionsEditorProps extends QuestionListProps {
  preview: (onClose: () => void) => ReactNode;
  onClose: () => void;
}

/** Covers the lesson's editor. Each change goes straight into the lesson's draft. */
export function QuestionsEditor({ preview, onClose, ...list }: QuestionsEditorProps) {
  const t = useT();
  const { top, left, right } = useSafeAreaInsets();
  const [previewing, setPreviewing] = useState(false);
  return (
    <Overlay open title={t('questions.title')} onClose={onClose}>
      <View className="flex-1 bg-page" style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}>
        <View className="min-h-14 flex-row items-center gap-2 px-2.5">
          <IconButton icon={ArrowLeft} label={t('common.back')} onPress={onClose} />
          <Text variant="subhead" heading={1} className="flex-1 text-center">
            {t('questions.title')}
          </Text>
          <IconButton
            icon={Eye}
            label={t('questions.editor.preview')}
            disabled={list.tasks.questions.length === 0}
            onPress={() => setPreviewing(true)}
          />
        </View>
        <ScrollView keyboardShouldPersistTaps="handled">
          <QuestionList {...list} />
        </ScrollView>
        <Footer>
          <View className="flex-row items-center gap-4">
            <Text variant="meta" className="flex-1">
              {t('questions.editor.savedWithLesson')}
            </Text>
            <Button label={t('answers.done')} className="min-w-24" onPress={onClose} />
          </View>
        </Footer>
      </View>
      {previewing && preview(() => setPreviewing(false))}
    </Overlay>
  );
}
