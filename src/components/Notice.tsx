import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';
import { Button } from './Button';
import { IconButton } from './IconButton';

const LOOKS = {
  info: { fill: 'bg-tint', tone: 'ink' },
  warning: { fill: 'bg-warning-fill', tone: 'warning' },
  error: { fill: 'bg-danger-fill', tone: 'danger' },
} as const;

export interface NoticeAction {
  label: string;
  onPress: () => void;
}

interface Props {
  /** Nothing shows without one. */
  message: string | undefined;
  kind?: keyof typeof LOOKS;
  actions?: NoticeAction[];
  onDismiss?: () => void;
}

export function Notice({
  message,
  kind = 'error',
  actions = [],
  onDismiss,
}: Props): ReactElement | null {
  if (!message) {
    return null;
  }
  const { fill, tone } = LOOKS[kind];
  return (
    <View className={`flex-row items-center rounded-xl pl-3 ${fill}`}>
      <View className="flex-1 flex-row flex-wrap items-center justify-end pr-1">
        <AppText
          variant="small"
          tone={tone}
          role={kind === 'error' ? 'alert' : undefined}
          aria-live="polite"
          className="shrink grow basis-32 py-2.5 pr-2"
        >
          {message}
        </AppText>
        <View className="max-w-full flex-row flex-wrap justify-end">
          {actions.map(action => (
            <Button key={action.label} kind="link" {...action} />
          ))}
        </View>
      </View>
      {onDismiss && <IconButton icon="close" label="Dismiss" onPress={onDismiss} />}
    </View>
  );
}
