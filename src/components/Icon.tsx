import { memo } from 'react';
import { ICONS, type IconName } from './icons';
import { useColors, type ColorName } from './theme/colors';

interface Props {
  name: IconName;
  color?: ColorName;
  size?: number;
}

export const Icon = memo(({ name, color = 'muted', size = 20 }: Props) => {
  const Shape = ICONS[name];
  return <Shape color={useColors()[color]} size={size} aria-hidden />;
});
