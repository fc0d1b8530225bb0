import Eye from 'lucide-react-native/icons/eye';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { LayerBesideRail } from '@/components/shell/BesideRail';
import { Button } from '@/components/ui/Button';
import { Overlay } from '@/components/ui/Dialog';
import { IconButton } from '@/components/ui/IconButton';
import { Footer, TopBar } from '@/components/ui/Screen';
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
  const { left, right } = useSafeAreaInsets();
  const [previewing, setPreviewing] = useState(false);
  return (
    <Overlay open title={t('questions.title')} onClose={onClose}>
      <LayerBesideRail onClose={onClose}>
        <View className="flex-1 bg-page" style={{ paddingLeft: left, paddingRight: right }}>
          <TopBar
            title={t('questions.title')}
            onBack={onClose}
            action={
              <IconButton
                icon={Eye}
                label={t('questions.editor.preview')}
                disabled={list.tasks.questions.length === 0}
                onPress={() => setPreviewing(true)}
              />
            }
          />
          <QuestionList {...list} />
          <Footer broad>
            <View className="flex-row items-center gap-4">
              <Text variant="meta" className="flex-1">
                {t('questions.editor.savedWithLesson')}
              </Text>
              <Button label={t('answers.done')} className="min-w-24" onPress={onClose} />
            </View>
          </Footer>
        </View>
      </LayerBesideRail>
      {previewing && preview(() => setPreviewing(false))}
    </Overlay>
  );
}
