import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { valueOrRefuse, type Parser } from '../domain/parsed';
import type { Action } from '../infrastructure/hooks/useAction';
import { FormField } from './Field';
import type { INPUT_KINDS } from './Input';
import { useSheetGuard } from './Sheet';
import { Submit } from './Submit';

interface Props {
  label: string;
  kind?: keyof typeof INPUT_KINDS;
  hint?: string;
  initial?: string;
  parse: Parser<string>;
  submitLabel: string;
  action: Action<string>;
}

/** A sheet's form of one field. */
export function TextPrompt({ initial = '', submitLabel, action, ...field }: Props): ReactElement {
  const form = useForm({ defaultValues: { text: initial }, mode: 'onChange' });
  useSheetGuard(form.formState.isDirty);
  const submit = form.handleSubmit(({ text }) => action.run(valueOrRefuse(field.parse(text))));
  return (
    <>
      <FormField
        autoFocus
        selectTextOnFocus
        control={form.control}
        name="text"
        onSubmitEditing={() => submit()}
        {...field}
      />
      <Submit label={submitLabel} action={action} onPress={submit} />
    </>
  );
}
