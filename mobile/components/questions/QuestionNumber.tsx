import { Ornament } from '@/components/ui/Ornament';
import { Text } from '@/components/ui/Text';

export function QuestionNumber({ number }: { number: number }) {
  return (
    <Ornament className="min-h-8 min-w-8 items-center justify-center rounded-full bg-accent-wash px-1">
      <Text variant="control" tone="accent">
        {number}
      </Text>
    </Ornament>
  );
}
