import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { TextField, type TextFieldProps } from './TextField';

interface FormTextFieldProps extends TextFieldProps {
  name: string;
  /** A field that is validated again whenever this one is. */
  dependentName?: string;
}

/** A `TextField` for the value at `name` in the enclosing `FormProvider`. Its own props take precedence. */
export function FormTextField({ name, dependentName, ...props }: FormTextFieldProps): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController<Record<string, string>>({ name, rules: { deps: dependentName } });
  return (
    <TextField
      ref={ref}
      value={value}
      error={fieldState.error?.message}
      onChangeText={onChange}
      onBlur={onBlur}
      {...props}
    />
  );
}
