import {
  type DefaultValues,
  type FieldValues,
  type ResolverResult,
  useForm,
  type UseFormReturn,
} from 'react-hook-form';
import type { ZodType, ZodTypeDef } from 'zod/v3';

type ValidatedForm<Input extends FieldValues, Output> = {
  form: UseFormReturn<Input, unknown, Output>;
  /** Resolves to null if a field is invalid, and focuses that field. */
  validateFields: () => Promise<Output | null>;
};

/** A form whose error messages are those of the issues of `schema`. */
export function useValidatedForm<Input extends FieldValues, Output>(
  schema: ZodType<Output, ZodTypeDef, unknown>,
  defaultValues: Input,
): ValidatedForm<Input, Output> {
  const form = useForm<Input, unknown, Output>({
    defaultValues: defaultValues as DefaultValues<Input>,
    // @hookform/resolvers would bundle a second copy of react-hook-form.
    resolver: (input): ResolverResult<Input, Output> => {
      const result = schema.safeParse(input);
      if (result.success) return { values: result.data, errors: {} };
      const errors = result.error.issues.map(({ path, code, message }) => [
        path[0],
        { type: code, message },
      ]);
      return { values: {}, errors: Object.fromEntries(errors) };
    },
  });

  function validateFields(): Promise<Output | null> {
    return new Promise(resolve => {
      void form.handleSubmit(resolve, () => resolve(null))();
    });
  }

  return { form, validateFields };
}
