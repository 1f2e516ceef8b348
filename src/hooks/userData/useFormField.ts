import {
  type ControllerRenderProps,
  useController,
  useFormContext,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { TextInputProps } from 'react-native';

import type {
  CustomBeerErrorCode,
  CustomBeerFormInput,
} from '../../domain/userData/customBeerForm';

type FieldName = keyof CustomBeerFormInput;

export type TextFieldName = Exclude<
  FieldName,
  'mode' | 'srm' | 'rating' | 'drinkByDate' | 'tastedDate'
>;

type FormField<Name extends FieldName> = ControllerRenderProps<
  CustomBeerFormInput,
  Name
> & { errorMessage: string | undefined };

type ReturnKeyProps = Pick<
  TextInputProps,
  | 'returnKeyType'
  | 'inputAccessoryViewButtonLabel'
  | 'submitBehavior'
  | 'onSubmitEditing'
>;

/** A field of the enclosing custom beer form or cellar form. */
export function useFormField<Name extends FieldName>(
  name: Name,
): FormField<Name> {
  const { t } = useTranslation();
  const { field, fieldState } = useController<CustomBeerFormInput, Name>({
    name,
  });
  const code = fieldState.error?.message as CustomBeerErrorCode | undefined;
  return { ...field, errorMessage: code && t(`customBeer.errors.${code}`) };
}

/** Props whose return key focuses `nextName`, or else closes the keyboard. */
export function useReturnKeyProps(nextName?: TextFieldName): ReturnKeyProps {
  const { t } = useTranslation();
  const { setFocus } = useFormContext<CustomBeerFormInput>();
  const returnKeyType = nextName ? 'next' : 'done';
  return {
    returnKeyType,
    // An iOS number pad has no return key. React Native adds a toolbar button
    // that submits, and labels it in English unless this prop is set.
    inputAccessoryViewButtonLabel: t(`customBeer.returnKey.${returnKeyType}`),
    submitBehavior: nextName ? 'submit' : 'blurAndSubmit',
    onSubmitEditing: () => nextName && setFocus(nextName),
  };
}
