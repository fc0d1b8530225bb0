import { clsx } from 'clsx';
import { initialsOf } from '@/lib/names';
import { Ornament } from './Ornament';
import { Text } from './Text';

export function Avatar({ name, size = 40, gold = false }: { name: string; size?: number; gold?: boolean }) {
  return (
    <Ornament
      className={clsx('items-center justify-center rounded-full', gold ? 'bg-gold' : 'bg-accent-wash')}
      style={{ width: size, height: size }}
    >
      <Text
        variant="control"
        tone={gold ? 'night' : 'accent'}
        allowFontScaling={false}
        style={{ fontSize: size * 0.36, lineHeight: size * 0.5 }}
      >
        {initialsOf(name)}
      </Text>
    </Ornament>
  );
}
