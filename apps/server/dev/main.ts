import { runEntryPoint } from '../src/setup-error';
import { createServer, startServer } from '../src/start-server';
import { createDatabaseIfMissing } from './database-server';
import { loadDevConfig } from './dev-config';
import { allowPreviewOrigin } from './preview-cors';

await runEntryPoint(async () => {
  const config = loadDevConfig();
  await createDatabaseIfMissing(config.databaseUrl);
  const server = await createServer(config, { level: 'warn' });
  allowPreviewOrigin(server);
  await startServer(server, config);
  console.log(`API listening on port ${config.port}`);
});
