import { Command } from 'commander';
import type { CommandContext } from './command-context';
import { registerModerationCommands } from './moderation-commands';
import { registerPlaceCommands } from './place-commands';

export function buildProgram(context: CommandContext): Command {
  const program = new Command('admin').description('Administer Takeout Finder');
  registerPlaceCommands(program, context);
  registerModerationCommands(program, context);
  return program;
}
