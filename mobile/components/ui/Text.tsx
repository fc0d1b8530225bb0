import { clsx } from 'clsx';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { fontFor } from '@/constants/fonts';
import { type ColorName, maxTextScale, TYPE_SCALE } from '@/constants/theme';
import { useColors } from '@/hooks/ui/useTheme';

type Variant = keyof typeof TYPE_SCALE;

const CLASSES: Record<Variant, string> = {
  title: 'text-title tracking-[-0.6px]',
  hero: 'text-hero tracking-[-0.4px]',
  heading: 'text-heading tracking-[-0.3px]',
  subhead: 'text-subhead',
  strong: 'text-strong',
  body: 'text-body',
  control: 'text-control',
  small: 'text-small',
  meta: 'text-meta',
  label: 'text-label uppercase tracking-[1px]',
  tag: 'text-tag',
  tab: 'text-tab',
};

interface TextProps extends NativeTextProps {
  variant?: Variant;
  tone?: ColorName;
  /** Marks it as a heading of this level for screen readers. */
  heading?: 1 | 2 | 3;
}

export function Text({ variant = 'body', tone, heading, className, style, ...text }: TextProps) {
  const color = useColors()[tone ?? (variant === 'meta' ? 'quiet' : 'ink')];
  const { size, weight } = TYPE_SCALE[variant];
  return (
    <NativeText
      {...(heading && { role: 'heading', 'aria-level': heading })}
      maxFontSizeMultiplier={maxTextScale(size)}
      {...text}
      className={clsx(CLASSES[variant], 'max-w-full', heading && 'web:outline-none', className)}
      style={[fontFor(weight), { color }, style]}
    />
  );
}
