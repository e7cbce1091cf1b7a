import { InvalidArgumentError } from 'commander';
import type { z } from 'zod';

/** Adapts a schema to commander, which prints the argument's name and value before `message`. */
export function createArgumentParser<Value>(
  schema: z.ZodType<Value>,
  message: string,
): (text: string) => Value {
  return (text) => {
    const result = schema.safeParse(text.trim());
    if (!result.success) throw new InvalidArgumentError(message);
    return result.data;
  };
}
