import { useController } from 'react-hook-form';
import { TextField } from './TextField';

export function FormTextField({ control, name, rules, ...textFieldProps }) {
  const { field, fieldState } = useController({ control, name, rules });

  return (
    <TextField
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
      {...textFieldProps}
    />
  );
}
