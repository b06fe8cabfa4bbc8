import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';

const FILLS = {
  warning: 'bg-warning-fill',
  success: 'bg-success-fill',
  danger: 'bg-danger-fill',
  ink: 'bg-fill',
};

export type BadgeTone = keyof typeof FILLS;

export function Badge({ label, tone }: { label: string; tone: BadgeTone }): ReactElement {
  return (
    <View className={`shrink rounded-full px-2.5 py-1 ${FILLS[tone]}`}>
      <AppText variant="badge" tone={tone}>
        {label}
      </AppText>
    </View>
  );
}
