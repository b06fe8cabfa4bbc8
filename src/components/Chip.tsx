import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';
import { Touch } from './Touch';

interface ChipProps {
  label: string;
  isOn: boolean;
  onPress: () => void;
}

export function Chip({ label, isOn, onPress }: ChipProps): ReactElement {
  const look = isOn ? 'border-primary bg-primary' : 'border-edge bg-card';
  return (
    <Touch
      repeats
      isSelected={isOn}
      onPress={onPress}
      className={`max-w-full items-center justify-center rounded-full border px-3.5 ${look}`}
    >
      <AppText variant="label" tone={isOn ? 'on-primary' : 'ink'}>
        {label}
      </AppText>
    </Touch>
  );
}

interface ChoicesProps<Option extends string> {
  label?: string;
  options: readonly Option[];
  /** Where an option is not its own label. */
  labels?: Record<Option, string>;
  chosen: Option | Option[];
  onChoose: (option: Option) => void;
}

export function Choices<Option extends string>({
  label,
  options,
  labels,
  chosen,
  onChoose,
}: ChoicesProps<Option>): ReactElement {
  return (
    <View role="group" aria-label={label} className="gap-1.5">
      {label !== undefined && <AppText variant="label">{label}</AppText>}
      <View className="flex-row flex-wrap gap-1.5">
        {options.map(option => (
          <Chip
            key={option}
            label={labels?.[option] ?? option}
            isOn={Array.isArray(chosen) ? chosen.includes(option) : chosen === option}
            onPress={() => onChoose(option)}
          />
        ))}
      </View>
    </View>
  );
}

export function toggled<Option>(chosen: Option[], option: Option): Option[] {
  return chosen.includes(option) ? chosen.filter(other => other !== option) : [...chosen, option];
}
