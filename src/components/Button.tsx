import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { AppText, type Tone } from './AppText';
import { Icon } from './Icon';
import type { IconName } from './icons';
import { useColors } from './theme/colors';
import { Touch, type TouchProps } from './Touch';

const KINDS = {
  primary: { box: 'min-h-12 px-4 bg-primary', tone: 'on-primary' },
  secondary: { box: 'min-h-12 px-2.5 border border-edge bg-card', tone: 'ink' },
  destructive: { box: 'min-h-12 px-4 bg-danger', tone: 'on-danger' },
  link: { box: 'px-2', tone: 'link' },
} satisfies Record<string, { box: string; tone: Tone }>;

interface Props extends Pick<TouchProps, 'onPress' | 'className' | 'aria-label'> {
  label: string;
  kind?: keyof typeof KINDS;
  icon?: IconName;
  isBusy?: boolean;
}

function Spinner({ tone }: { tone: Tone }): ReactElement {
  return <ActivityIndicator color={useColors()[tone]} aria-hidden />;
}

export function Button({
  label,
  kind = 'primary',
  icon,
  isBusy,
  className = '',
  ...props
}: Props): ReactElement {
  const { box, tone } = KINDS[kind];
  return (
    <Touch
      aria-busy={isBusy}
      className={`max-w-full flex-row items-center justify-center gap-1.5 rounded-xl py-1.5 ${box} ${className}`}
      {...props}
    >
      {isBusy ? <Spinner tone={tone} /> : icon && <Icon name={icon} color={tone} size={18} />}
      <AppText
        variant={kind === 'primary' || kind === 'destructive' ? 'strong' : 'label'}
        tone={tone}
        className="shrink text-center"
      >
        {label}
      </AppText>
    </Touch>
  );
}
