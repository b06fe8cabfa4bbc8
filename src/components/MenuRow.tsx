import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';
import { Icon } from './Icon';
import type { IconName } from './icons';
import { IconTile } from './IconTile';
import { Touch } from './Touch';

interface Props {
  icon: IconName;
  label: string;
  value?: string;
  isDanger?: boolean;
  /** The row leads to another screen. */
  leadsOn?: boolean;
  onPress: () => void;
}

export function MenuRow({ icon, label, value, isDanger, leadsOn, onPress }: Props): ReactElement {
  return (
    <Touch
      accessibilityHint={value}
      onPress={onPress}
      className="flex-row items-center gap-3 py-2.5"
    >
      <IconTile icon={icon} isDanger={isDanger} />
      <View className="flex-1">
        <AppText variant="strong" tone={isDanger ? 'danger' : 'ink'}>
          {label}
        </AppText>
        {value ? (
          <AppText variant="small" tone="muted" aria-hidden>
            {value}
          </AppText>
        ) : null}
      </View>
      {leadsOn && <Icon name="forward" />}
    </Touch>
  );
}
