import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

const VARIANTS = {
  title: 'text-3xl font-bold',
  heading: 'text-lg font-bold',
  strong: 'text-base font-semibold',
  body: 'text-base',
  label: 'text-sm font-semibold',
  small: 'text-sm',
  caption: 'text-xs',
  badge: 'text-xs font-semibold',
  overline: 'text-xs font-semibold uppercase tracking-wider',
};

const TONES = {
  ink: 'text-ink',
  muted: 'text-muted',
  link: 'text-link',
  danger: 'text-danger',
  warning: 'text-warning',
  success: 'text-success',
  'on-primary': 'text-on-primary',
  'on-danger': 'text-on-danger',
};

export type Tone = keyof typeof TONES;

interface Props extends TextProps {
  variant?: keyof typeof VARIANTS;
  tone?: Tone;
}

export function AppText({
  variant = 'body',
  tone = 'ink',
  className = '',
  ...props
}: Props): ReactElement {
  return <Text className={`min-w-0 ${VARIANTS[variant]} ${TONES[tone]} ${className}`} {...props} />;
}
