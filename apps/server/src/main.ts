import { parseConfig } from './config';
import { PRODUCTION_LOGGER_OPTIONS } from './http/logging';
import { runEntryPoint } from './setup-error';
import { createServer, startServer } from './start-server';

await runEntryPoint(async () => {
  const config = parseConfig(process.env);
  await startServer(await createServer(config, PRODUCTION_LOGGER_OPTIONS), config);
});
