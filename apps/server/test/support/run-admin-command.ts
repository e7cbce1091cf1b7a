import { buildProgram } from '../../src/cli/build-program';
import type { TestServer } from './test-server';

/** Runs `npm run admin -- ...commandArguments` in this process and returns its output. */
export async function runAdminCommand({ dependencies }: TestServer, ...commandArguments: string[]) {
  const lines: string[] = [];
  const program = buildProgram({ ...dependencies, print: (line) => lines.push(line) });
  for (const command of program.commands) {
    command.exitOverride().configureOutput({ writeErr: (text) => lines.push(text) });
  }
  await program.parseAsync(commandArguments, { from: 'user' });
  return lines.join('\n');
}
