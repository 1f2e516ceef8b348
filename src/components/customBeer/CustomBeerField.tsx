import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type {
  CustomBeerErrorCode,
  CustomBeerFormInput,
} from '../../domain/userData/customBeerForm';
import type { CustomBeerControl } from '../../hooks/userData/useCustomBeerForm';
import { TextField, type TextFieldProps } from '../ui/TextField';

type Props = TextFieldProps & {
  control: CustomBeerControl;
  name: Exclude<keyof CustomBeerFormInput, 'srm'>;
};

export function CustomBeerField({
  control,
  name,
  ...fieldProps
}: Props): ReactNode {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const errorCode = fieldState.error?.message as
    CustomBeerErrorCode | undefined;
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      errorMessage={errorCode && t(`customBeer.errors.${errorCode}`)}
      autoCapitalize="words"
      autoCorrect={false}
      {...fieldProps}
    />
  );
}
