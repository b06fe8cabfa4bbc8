import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';

interface Props {
  label: string;
  amount: string;
  isStrong?: boolean;
  className?: string;
}

/** The amount drops to a line of its own rather than being cut. */
export function AmountRow({ label, amount, isStrong, className = '' }: Props): ReactElement {
  return (
    <View className={`flex-row flex-wrap items-baseline gap-x-3 ${className}`}>
      <AppText
        variant={isStrong ? 'strong' : 'small'}
        tone={isStrong ? 'ink' : 'muted'}
        className="max-w-full shrink grow"
      >
        {label}
      </AppText>
      <AppText variant={isStrong ? 'heading' : 'label'} className="ml-auto max-w-full">
        {amount}
      </AppText>
    </View>
  );
}
