import type { ReactElement } from 'react';
import { Icon } from './Icon';
import type { IconName } from './icons';
import type { ColorName } from './theme/colors';
import { Touch, type TouchProps } from './Touch';

interface Props extends TouchProps {
  icon: IconName;
  label: string;
  color?: ColorName;
}

export function IconButton({ icon, label, color, className = '', ...props }: Props): ReactElement {
  return (
    <Touch aria-label={label} className={`items-center justify-center ${className}`} {...props}>
      <Icon name={icon} color={color} size={22} />
    </Touch>
  );
}
