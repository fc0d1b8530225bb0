import { neededToPass } from '@pathlamp/domain/questions/marking';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import { useState } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Chips } from '@/components/ui/Chips';
import { Text } from '@/components/ui/Text';
import { ToggleRow } from '@/components/ui/ToggleRow';
import { formatPercent } from '@/lib/format';
import { useT } from '@/lib/i18n';

const MARKS = [50, 60, 70, 75, 80, 90, 100];
const USUAL_MARK = 80;

interface PassMarkFieldProps {
  passMark: number | null;
  /** The number of multiple-choice questions. */
  total: number;
  onChange: (passMark: number | null) => void;
}

export function PassMarkField({ passMark, total, onChange }: PassMarkFieldProps) {
  const t = useT();
  const [firstMark] = useState(passMark ?? USUAL_MARK);
  const marks = [...new Set([...MARKS, firstMark])].sort((a, b) => a - b);
  return (
    <Card>
      <ToggleRow
        icon={ClipboardCheck}
        title={t('questions.editor.isTest')}
        detail={t(passMark ? 'questions.editor.testHelp' : 'questions.editor.practiceHelp')}
        value={passMark !== null}
        onChange={(isTest) => onChange(isTest ? firstMark : null)}
      />
      {passMark !== null && (
        <View className="gap-2 px-4 pb-4">
          <Text variant="control" aria-live="polite">
            {t('questions.editor.needs', { total, needed: neededToPass(passMark, total) })}
          </Text>
          <Chips
            label={t('questions.editor.passMark')}
            options={marks.map((value) => ({ value, label: formatPercent(value) }))}
            value={passMark}
            onChange={onChange}
          />
        </View>
      )}
    </Card>
  );
}
