import { z } from 'zod';
import type { Dependencies } from '../dependencies.ts';
import type { FileStorage } from '../services/file-storage.ts';

export interface OperatorDependencies extends Pick<Dependencies, 'database' | 'clock'> {
  /** A function, so that a command without files needs no storage variables. */
  openFileStorage: () => FileStorage;
}

export interface OperatorCommand {
  name: string;
  /** The arguments as the usage text shows them, such as "<orgId> <dayCount>". */
  usage: string;
  description: string;
  /** Returns the text to print. */
  runCommand(dependencies: OperatorDependencies, commandArguments: string[]): Promise<string>;
}

/** A failure that the operator can correct. It is printed without a stack trace. */
export class OperatorError extends Error {}

/** Assigns positional arguments to the keys of `schema`, in order, and validates them. */
export function parseArguments<Schema extends z.ZodObject>(
  schema: Schema,
  commandArguments: string[],
): z.output<Schema> {
  const names = Object.keys(schema.shape);
  if (commandArguments.length > names.length) {
    throw new OperatorError(`Expected at most ${names.length} arguments, received ${commandArguments.length}`);
  }
  const result = schema.safeParse(Object.fromEntries(names.map((name, index) => [name, commandArguments[index]])));
  if (!result.success) {
    throw new OperatorError(`Invalid arguments:\n${z.prettifyError(result.error)}`);
  }
  return result.data;
}
