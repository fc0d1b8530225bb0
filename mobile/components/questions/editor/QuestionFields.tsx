import { MAX_OPTIONS, MIN_OPTIONS } from '@pathlamp/domain/questions/question';
import Plus from 'lucide-react-native/icons/plus';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Chips } from '@/components/ui/Chips';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { useT } from '@/lib/i18n';
import { blankOption, type EditedQuestion, problemsOf } from './questionValues';

type Option = ReturnType<typeof blankOption>;

interface OptionFieldsProps {
  options: Option[];
  problems: Map<string, string> | undefined;
  onChange: (options: Option[]) => void;
}

function OptionFields({ options, problems, onChange }: OptionFieldsProps) {
  const t = useT();
  const problem = problems?.get('options');
  const change = (changed: Option) => onChange(options.map((one) => (one.id === changed.id ? changed : one)));
  return (
    <View className="gap-3">
      {options.map((option, index) => {
        const number = index + 1;
        return (
          <View key={option.id} className="-mx-2.5 flex-row">
            <IconButton
              icon={option.right ? SquareCheck : Square}
              tone={option.right ? 'done' : 'field'}
              role="checkbox"
              aria-checked={option.right}
              label={t('questions.editor.optionIsRight', { number })}
              className="mt-7"
              onPress={() => change({ ...option, right: !option.right })}
            />
            <View className="flex-1">
              <TextField
                label={t('questions.editor.option', { number })}
                value={option.text}
                error={problems?.get(`options.${index}.text`)}
                onChangeText={(text) => change({ ...option, text })}
              />
            </View>
            <IconButton
              icon={X}
              tone="soft"
              label={t('questions.editor.removeOption', { number })}
              disabled={options.length <= MIN_OPTIONS}
              className="mt-7"
              onPress={() => onChange(options.filter((one) => one !== option))}
            />
          </View>
        );
      })}
      <Text variant="meta" {...(problem && { role: 'alert', tone: 'danger' })}>
        {problem ?? t('questions.editor.tickRight')}
      </Text>
      {options.length < MAX_OPTIONS && (
        <Button
          label={t('questions.editor.addOption')}
          icon={Plus}
          look="plain"
          compact
          className="-my-2 self-start"
          onPress={() => onChange([...options, blankOption()])}
        />
      )}
    </View>
  );
}

interface QuestionFieldsProps {
  question: EditedQuestion;
  /** False while a new question is first being written. */
  showsProblems: boolean;
  onChange: (question: EditedQuestion) => void;
  onChangeKind: (kind: EditedQuestion['kind']) => void;
}

export function QuestionFields({ question, showsProblems, onChange, onChangeKind }: QuestionFieldsProps) {
  const t = useT();
  const problems = showsProblems ? problemsOf(question) : undefined;
  return (
    <View className="gap-4 px-4 pb-4">
      <TextField
        label={t('questions.editor.prompt')}
        multiline
        autoFocus={!showsProblems}
        className="!min-h-20"
        value={question.prompt}
        error={problems?.get('prompt')}
        onChangeText={(prompt) => onChange({ ...question, prompt })}
      />
      <Chips
        label={t('questions.editor.kind')}
        options={(['open', 'choice'] as const).map((value) => ({
          value,
          label: t(`questions.editor.kinds.${value}`),
        }))}
        value={question.kind}
        onChange={onChangeKind}
      />
      {question.kind === 'open' ? (
        <Text variant="meta">{t('questions.editor.openHelp')}</Text>
      ) : (
        <>
          <OptionFields
            options={question.options}
            problems={problems}
            onChange={(options) => onChange({ ...question, options })}
          />
          <TextField
            label={t('questions.editor.explanation')}
            hint={t('questions.editor.explanationHelp')}
            multiline
            className="!min-h-20"
            value={question.explanation}
            error={problems?.get('explanation')}
            onChangeText={(explanation) => onChange({ ...question, explanation })}
          />
        </>
      )}
    </View>
  );
}
