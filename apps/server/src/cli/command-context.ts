import type { Command } from 'commander';
import type { Dependencies } from '../dependencies';

export interface CommandContext extends Omit<Dependencies, 'mailer'> {
  /** Writes one line of output. */
  print(line: string): void;
}

/** Adds commands to the program. An action reports a failure by throwing. */
export type CommandRegistrar = (program: Command, context: CommandContext) => void;
