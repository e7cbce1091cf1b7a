import { systemClock } from '@takeout/domain/time/clock';
import { parseConfig } from '../config';
import { withDatabase } from '../database/database';
import { prepareDatabase } from '../prepare-database';
import { buildProgram } from './build-program';

try {
  const config = parseConfig(process.env);
  await withDatabase(config.databaseUrl, (database) =>
    buildProgram({ database, config, clock: systemClock, print: console.log })
      .hook('preAction', () => prepareDatabase(config.databaseUrl))
      .parseAsync(),
  );
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
