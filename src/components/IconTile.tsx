import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';
import type { IconName } from './icons';

export function IconTile({ icon, isDanger }: { icon: IconName; isDanger?: boolean }): ReactElement {
  const fill = isDanger ? 'bg-danger-fill' : 'bg-tint';
  return (
    <View className={`h-10 w-10 items-center justify-center rounded-xl ${fill}`}>
      <Icon name={icon} color={isDanger ? 'danger' : 'link'} />
    </View>
  );
}
