import { clsx } from 'clsx';
import { View } from 'react-native';
import { Text } from './Text';

function initialsOf(name: string) {
  const [first = '', ...others] = name.split(' ').map((word) => Array.from(word)[0]);
  return (first + (others.at(-1) ?? '')).toUpperCase();
}

export function Avatar({ name, size = 40, gold = false }: { name: string; size?: number; gold?: boolean }) {
  return (
    <View
      aria-hidden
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
    </View>
  );
}
