import { createInvalidInputError } from '@takeout/domain/api/api-error';
import { getFieldErrors } from '@takeout/domain/api/field-errors';
import type { FastifySchemaCompiler } from 'fastify';
import type { z } from 'zod';

/** Parses one part of a request with its zod schema. A failure is the 400 that names each field. */
export const compileValidator: FastifySchemaCompiler<z.ZodType> =
  ({ schema }) =>
  (input) => {
    const { data, error } = schema.safeParse(input);
    return error ? { error: createInvalidInputError(getFieldErrors(error)) } : { value: data };
  };
