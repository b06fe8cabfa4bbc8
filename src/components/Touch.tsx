import { useId, type ReactElement } from 'react';
import { Pressable, type GestureResponderEvent, type PressableProps } from 'react-native';
import { forgetLastTap, isSecondTap, type Tap } from './doubleTap';
import { noteQuickInput } from './quiet';

export interface TouchProps extends Omit<PressableProps, 'onPress'> {
  onPress: () => void;
  /** Every tap counts, as on a stepper. Elsewhere a double tap acts once. */
  repeats?: boolean;
  /** For a choice that is on or off. */
  isSelected?: boolean;
  /** The `active:` class that shows a press. */
  feedback?: string;
}

/** The base of everything that can be tapped: 44 dp or more, with feedback. */
export function Touch({
  onPress,
  repeats,
  isSelected,
  feedback = 'active:opacity-60',
  className = '',
  ...props
}: TouchProps): ReactElement {
  const control = useId();
  const press = (event?: GestureResponderEvent): void => {
    const { pageX, pageY, detail }: Partial<Tap> = event?.nativeEvent ?? {};
    if (repeats) {
      forgetLastTap();
      noteQuickInput();
      onPress();
    } else if (!isSecondTap({ control, at: performance.now(), pageX, pageY, detail })) {
      onPress();
    }
  };
  return (
    <Pressable
      role="button"
      accessibilityState={{ selected: isSelected }}
      aria-pressed={isSelected}
      className={`min-h-11 min-w-11 ${feedback} ${className}`}
      onPress={press}
      {...props}
    />
  );
}
