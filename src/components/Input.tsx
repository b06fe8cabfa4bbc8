import {
  useContext,
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
  type Ref,
} from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { forgetLastTap } from './doubleTap';
import { noteQuickInput } from './quiet';
import { FocusedField } from './Scrollers';
import { useColors } from './theme/colors';

export interface InputProps extends TextInputProps {
  ref?: Ref<TextInput | null>;
}

/** The keypad and typing aids for each kind of value. */
export const INPUT_KINDS = {
  name: { autoCapitalize: 'words', autoCorrect: false },
  code: { autoCapitalize: 'characters', autoCorrect: false },
  number: { inputMode: 'decimal', selectTextOnFocus: true },
  phone: { inputMode: 'tel' },
  email: { inputMode: 'email', autoCapitalize: 'none', autoCorrect: false },
  address: { multiline: true, autoCapitalize: 'words', numberOfLines: 2 },
  paragraph: { multiline: true, numberOfLines: 4 },
  sentence: {},
} satisfies Record<string, TextInputProps>;

/** A bare text input in the theme's colors, which the keyboard does not cover. */
export function Input({ ref, className = '', ...props }: InputProps): ReactElement {
  const input = useRef<TextInput>(null);
  const focused = useContext(FocusedField);
  const colors = useColors();
  const [hasTyped, setHasTyped] = useState(false);
  useImperativeHandle(ref, () => input.current as TextInput, []);
  return (
    <TextInput
      ref={input}
      placeholderTextColor={colors.muted}
      // This gives iOS number pads a Done key.
      returnKeyType={props.multiline ? undefined : 'done'}
      // No line height: iOS would push single-line text off center.
      className={`min-h-11 min-w-0 text-[1rem] text-ink ${className}`}
      {...props}
      // Android selects all again if the field then moves, and the next digit would replace the first.
      selectTextOnFocus={props.selectTextOnFocus && !hasTyped}
      onChangeText={text => {
        forgetLastTap();
        noteQuickInput();
        setHasTyped(true);
        props.onChangeText?.(text);
      }}
      onFocus={event => {
        if (focused) {
          focused.current = input.current;
        }
        props.onFocus?.(event);
      }}
      onBlur={event => {
        setHasTyped(false);
        if (focused?.current === input.current) {
          focused.current = null;
        }
        props.onBlur?.(event);
      }}
    />
  );
}
