import { clsx } from 'clsx';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import CircleX from 'lucide-react-native/icons/circle-x';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import SquareX from 'lucide-react-native/icons/square-x';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useT } from '@/lib/i18n';
import { QuestionText } from './QuestionText';

const LOOKS = {
  plain: { frame: 'border-line bg-card', tone: 'field', icons: [Circle, Square] },
  chosen: { frame: 'border-accent bg-accent-wash', tone: 'accent', icons: [CircleDot, SquareCheck] },
  right: { frame: 'border-done bg-done-wash', tone: 'done', icons: [CircleCheck, SquareCheck] },
  overlooked: { frame: 'border-done bg-card', tone: 'done', icons: [Circle, Square] },
  wrong: { frame: 'border-danger bg-danger-wash', tone: 'danger', icons: [CircleX, SquareX] },
} as const;

interface OptionCardProps {
  text: string;
  several: boolean;
  chosen: boolean;
  /** Given once the answer is shown. */
  right: boolean | undefined;
  disabled: boolean;
  onPress: () => void;
}

function stateOf(chosen: boolean, right: boolean | undefined) {
  if (right) return chosen ? 'right' : 'overlooked';
  if (!chosen) return 'plain';
  return right === false ? 'wrong' : 'chosen';
}

export function OptionCard({ text, several, chosen, right, ...touchable }: OptionCardProps) {
  const t = useT();
  const state = stateOf(chosen, right);
  const { frame, tone, icons } = LOOKS[state];
  return (
    <Touchable
      {...touchable}
      role={several ? 'checkbox' : 'radio'}
      aria-checked={chosen}
      className={clsx('min-h-14 flex-row items-center gap-3 rounded-card border-2 px-4 py-3', frame)}
    >
      <Icon as={icons[several ? 1 : 0]} tone={tone} size={24} />
      <View className="flex-1">
        <QuestionText plain text={text} />
        {state !== 'plain' && state !== 'chosen' && (
          <Text variant="tag" tone={tone}>
            {t(`questions.options.${state}`)}
          </Text>
        )}
      </View>
    </Touchable>
  );
}
