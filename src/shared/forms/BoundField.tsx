import type { ReactElement } from 'react';
import {
  type FieldPath,
  type FieldPathByValue,
  type FieldPathValue,
  type FieldValues,
  useController,
} from 'react-hook-form';

import { type FieldBinding, TextField, type TextFieldProps } from '../components';
import type { SubmitForm } from './useSubmitForm';

interface BoundFieldProps<Input extends FieldValues, Output, Name extends FieldPath<Input>> {
  form: SubmitForm<Input, Output>;
  name: Name;
  render: (binding: FieldBinding<FieldPathValue<Input, Name>>) => ReactElement;
}

/** Connects any field component to the form value `name`. */
export function BoundField<Input extends FieldValues, Output, Name extends FieldPath<Input>>({
  form,
  name,
  render,
}: BoundFieldProps<Input, Output, Name>): ReactElement {
  const { field, fieldState } = useController({ control: form.control, name });
  return render({ value: field.value, onChange: field.onChange, error: fieldState.error?.message });
}

interface BoundTextFieldProps<Input extends FieldValues, Output> extends Omit<
  TextFieldProps,
  keyof FieldBinding<string>
> {
  form: SubmitForm<Input, Output>;
  name: FieldPathByValue<Input, string>;
  /** The text field that the return key moves to. */
  nextName?: FieldPathByValue<Input, string>;
  submitsOnReturn?: boolean;
}

export function BoundTextField<Input extends FieldValues, Output>({
  form,
  name,
  nextName,
  submitsOnReturn = false,
  ...props
}: BoundTextFieldProps<Input, Output>): ReactElement {
  const { field, fieldState } = useController({ control: form.control, name });
  const { ref: registerInput, value, onChange } = field;

  function handleReturnKey(): void {
    if (nextName) {
      form.setFocus(nextName);
    } else if (submitsOnReturn) {
      form.submit();
    }
  }

  const returnKeyProps = {
    returnKeyType: nextName ? 'next' : 'done',
    submitBehavior: nextName ? 'submit' : 'blurAndSubmit',
    onSubmitEditing: handleReturnKey,
  } as const;
  return (
    <TextField
      ref={registerInput}
      value={value}
      onChange={onChange}
      error={fieldState.error?.message}
      {...(!props.multiline && returnKeyProps)}
      {...props}
    />
  );
}
