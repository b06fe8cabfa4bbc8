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
    <Touch
      aria-label={label}
      // A fill is cheaper to paint than a fade, and a stepper is tapped most of all.
      feedback="active:bg-edge"
      className={`items-center justify-center rounded-xl ${className}`}
      {...props}
    >
      <Icon name={icon} color={color} size={22} />
    </Touch>
  );
}
