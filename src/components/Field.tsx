import type { ReactElement } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { View } from 'react-native';
import type { Parser } from '../domain/parsed';
import { AppText } from './AppText';
import { Input, INPUT_KINDS, type InputProps } from './Input';

export function FieldError({ message }: { message: string | undefined }): ReactElement | null {
  return message ? (
    <AppText variant="small" tone="danger" role="alert" aria-live="polite">
      {message}
    </AppText>
  ) : null;
}

interface FieldProps extends InputProps {
  label: string;
  kind?: keyof typeof INPUT_KINDS;
  hint?: string;
  error?: string;
}

export function Field({
  label,
  kind = 'sentence',
  hint,
  error,
  ...props
}: FieldProps): ReactElement {
  const isTall = 'multiline' in INPUT_KINDS[kind];
  const border = error ? 'border-danger' : 'border-edge';
  return (
    <View className="gap-1.5">
      <AppText variant="label" aria-hidden>
        {label}
      </AppText>
      <Input
        aria-label={label}
        accessibilityHint={hint}
        textAlignVertical={isTall ? 'top' : 'center'}
        className={`rounded-xl border bg-card px-3 py-3 ${border} ${isTall ? 'min-h-20' : ''}`}
        {...INPUT_KINDS[kind]}
        {...props}
      />
      <FieldError message={error} />
      {hint !== undefined && !error && (
        <AppText variant="caption" tone="muted">
          {hint}
        </AppText>
      )}
    </View>
  );
}

interface FormFieldProps<Values extends FieldValues> extends FieldProps {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  /** The parser that reads this field when the form is saved. */
  parse: Parser<unknown>;
  onTyped?: (text: string) => void;
}

export function FormField<Values extends FieldValues>({
  control,
  name,
  parse,
  onTyped,
  ...props
}: FormFieldProps<Values>): ReactElement {
  const rules = { validate: (text: string) => parse(text).error ?? true };
  const { field, fieldState } = useController({ control, name, rules });
  // A bad number is flagged as it is typed. Text waits, since half an address is not yet wrong.
  const liveError = props.kind === 'number' && field.value ? parse(field.value).error : undefined;
  return (
    <Field
      ref={field.ref}
      value={field.value}
      onChangeText={text => {
        field.onChange(text);
        onTyped?.(text);
      }}
      onBlur={field.onBlur}
      error={liveError ?? (fieldState.error && parse(field.value).error)}
      {...props}
    />
  );
}
