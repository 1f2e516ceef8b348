import type { ReactNode } from 'react';

import {
  type TextFieldName,
  useFormField,
  useReturnKeyProps,
} from '../../hooks/userData/useFormField';
import { TextField, type TextFieldProps } from '../ui/TextField';

type Props = TextFieldProps & { name: TextFieldName; nextName?: TextFieldName };

export function CustomBeerField({
  name,
  nextName,
  ...fieldProps
}: Props): ReactNode {
  const { ref, value, onChange, onBlur, errorMessage } = useFormField(name);
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      errorMessage={errorMessage}
      autoCapitalize="words"
      autoCorrect={false}
      {...useReturnKeyProps(nextName)}
      {...fieldProps}
    />
  );
}
