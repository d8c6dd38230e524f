import { toNestErrors } from '@hookform/resolvers';
import {
  type DefaultValues,
  type FieldError,
  type FieldValues,
  type Resolver,
  useForm,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';

/** Holds what was typed (`Values`) and submits what the schema makes of it (`Output`). */
export type SchemaForm<Values extends FieldValues, Output> = UseFormReturn<Values, unknown, Output>;

// Metro takes the ready-made zod resolver as CommonJS, which bundles react-hook-form a second time.
function resolverOf<Values extends FieldValues, Output>(
  schema: z.ZodType<Output, Values>,
): Resolver<Values, unknown, Output> {
  return async (values, _context, options) => {
    const result = await schema.safeParseAsync(values);
    if (result.success) return { values: result.data, errors: {} };
    const byPath: Record<string, FieldError> = {};
    for (const { path, code, message } of result.error.issues)
      byPath[path.join('.')] ??= { type: code, message };
    return { values: {}, errors: toNestErrors(byPath, options) };
  };
}

/** Read it with `useWatch` and `useFormState`: the React Compiler freezes `watch` and `formState`. */
export function useSchemaForm<Values extends FieldValues, Output>(
  schema: z.ZodType<Output, Values>,
  defaultValues: NoInfer<DefaultValues<Values>>,
): SchemaForm<Values, Output> {
  return useForm<Values, unknown, Output>({ resolver: resolverOf(schema), defaultValues });
}
