import type { ReactElement } from 'react';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touch } from './Touch';

interface Props {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function CheckRow({ label, isOn, onChange }: Props): ReactElement {
  return (
    <Touch
      repeats
      role="checkbox"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      className="flex-row items-center gap-3"
    >
      <Icon name={isOn ? 'checked' : 'unchecked'} color={isOn ? 'link' : 'muted'} size={24} />
      <AppText className="flex-1">{label}</AppText>
    </Touch>
  );
}
