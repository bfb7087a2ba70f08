import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';

import { TextField, type TextFieldProps } from './TextField';

interface FormTextFieldProps<Values extends FieldValues, Output> extends Omit<
  TextFieldProps,
  'error'
> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  /** Shown while the form's schema rejects the value. */
  errorMessage: string;
}

/** A `TextField` bound to one field of a react-hook-form form. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  errorMessage,
  ...textFieldProps
}: FormTextFieldProps<Values, Output>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;
  return (
    <TextField
      {...textFieldProps}
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.invalid ? errorMessage : undefined}
    />
  );
}
