import { memo, useEffect, useRef } from 'react';
import { View } from 'react-native';
import { IconButton } from '../../../components/IconButton';
import { Input, INPUT_KINDS } from '../../../components/Input';
import { useDisplay } from '../../../components/theme/display';

const REPEAT_MS = 90;

const UP = {
  verb: 'Increase',
  icon: 'add',
  color: 'on-primary',
  className: 'bg-primary',
  feedback: 'active:bg-primary-pressed',
} as const;
const DOWN = {
  verb: 'Decrease',
  icon: 'subtract',
  color: 'ink',
  className: 'border border-edge bg-card',
} as const;

interface StepProps {
  name: string;
  direction: 1 | -1;
  onStep: (direction: 1 | -1) => void;
}

const StepButton = memo(({ name, direction, onStep }: StepProps) => {
  const { verb, ...look } = direction > 0 ? UP : DOWN;
  const repeating = useRef<ReturnType<typeof setInterval>>(undefined);
  const stop = (): void => clearInterval(repeating.current);
  useEffect(() => stop, []);
  return (
    <IconButton
      repeats
      label={`${verb} ${name}`}
      {...look}
      onPress={() => onStep(direction)}
      onLongPress={() => {
        onStep(direction);
        repeating.current = setInterval(() => onStep(direction), REPEAT_MS);
      }}
      onPressOut={stop}
    />
  );
});

interface Props extends Omit<StepProps, 'direction'> {
  text: string;
  onType: (text: string) => void;
}

export const Stepper = memo(({ name, text, onStep, onType }: Props) => {
  const width = { width: 58 * useDisplay().fontScale };
  return (
    <View className="ml-auto flex-row">
      <StepButton name={name} direction={-1} onStep={onStep} />
      <Input
        aria-label={`${name} quantity`}
        className="rounded-xl p-0 text-center font-semibold"
        style={width}
        value={text}
        onChangeText={onType}
        {...INPUT_KINDS.number}
      />
      <StepButton name={name} direction={1} onStep={onStep} />
    </View>
  );
});
