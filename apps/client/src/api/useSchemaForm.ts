import { ApiError } from '@childcare/core/api/errors.ts';
import { yupResolver } from '@hookform/resolvers/yup';
import {
  useForm,
  useFormState,
  type DefaultValues,
  type FieldValues,
  type Path,
  type Resolver,
  type UseFormReturn,
} from 'react-hook-form';
import type { AnyObjectSchema } from 'yup';
import { getErrorMessage } from './errorMessages';

interface SchemaFormOptions<Values extends FieldValues> {
  /** The schema that the server also validates with. */
  schema: AnyObjectSchema;
  defaultValues: DefaultValues<Values>;
  onSubmit(values: Values): Promise<unknown>;
  describeError?(error: unknown): string;
}

export interface SchemaForm<Values extends FieldValues> extends Pick<
  UseFormReturn<Values>,
  'control' | 'getValues' | 'setValue' | 'setError' | 'reset'
> {
  submit(): void;
  isSubmitting: boolean;
  isDirty: boolean;
  /** The failure that belongs to no field. */
  errorMessage: string | undefined;
}

/** A form that keeps its input after a failure, and shows each of the server's field errors beside its field. */
export function useSchemaForm<Values extends FieldValues>(options: SchemaFormOptions<Values>): SchemaForm<Values> {
  const { schema, defaultValues, onSubmit, describeError = getErrorMessage } = options;
  const resolver = yupResolver(schema) as unknown as Resolver<Values>;
  const { control, getValues, setValue, reset, setError, handleSubmit } = useForm<Values>({ resolver, defaultValues });
  const { isSubmitting, isDirty, errors } = useFormState({ control });

  function showError(error: unknown): void {
    const fieldErrors = Object.entries((error instanceof ApiError && error.fieldErrors) || {}).filter(
      ([path]) => path in getValues(),
    );
    fieldErrors.forEach(([path, message]) => setError(path as Path<Values>, { message }));
    if (fieldErrors.length === 0) {
      setError('root', { message: describeError(error) });
    }
  }

  return {
    control,
    getValues,
    setValue,
    setError,
    reset,
    isSubmitting,
    isDirty,
    errorMessage: errors.root?.message,
    submit: () => void (isSubmitting || handleSubmit((values) => onSubmit(values).catch(showError))()),
  };
}
