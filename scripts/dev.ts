/** Starts everything that development needs. Ctrl-C, or the exit of any one process, stops them all. */
import { loadDevConfig } from '@takeout/server/dev/dev-config';
import { createDatabaseIfMissing } from '@takeout/server/dev/database-server';
import { runEntryPoint } from '@takeout/server/src/setup-error';
import { concurrently } from 'concurrently';

const SMTP_PORT = 1025;
const INBOX_PORT = 1080;
const METRO_PORT = 8081;
const PREVIEW_PORT = 8082;

/** `--offline` skips Expo's account and version requests. A phone on the LAN still connects. */
const EXPO_START = 'expo start --offline';
const EXPO_ENVIRONMENT = { EXPO_NO_TELEMETRY: '1', BROWSER: 'none' };

async function startDevelopment(): Promise<void> {
  const config = loadDevConfig();
  await createDatabaseIfMissing(config.databaseUrl);

  const apiEnvironment = { ...EXPO_ENVIRONMENT, EXPO_PUBLIC_API_PORT: String(config.port) };
  const { result } = concurrently(
    [
      { name: 'api', command: 'tsx watch --clear-screen=false apps/server/dev/main.ts' },
      {
        name: 'inbox',
        command: `maildev --smtp ${SMTP_PORT} --web ${INBOX_PORT} --ip 127.0.0.1 --web-ip 127.0.0.1`,
      },
      {
        name: 'metro',
        command: `${EXPO_START} --dev-client --port ${METRO_PORT}`,
        cwd: 'apps/mobile',
        env: apiEnvironment,
      },
      {
        name: 'preview',
        command: `npm run --silent write-public-files && ${EXPO_START} --web --port ${PREVIEW_PORT}`,
        cwd: 'apps/preview',
        env: apiEnvironment,
      },
    ],
    { killOthersOn: ['success', 'failure'], prefixColors: 'auto', padPrefix: true },
  );

  console.log(`
  Browser preview  http://localhost:${PREVIEW_PORT}
  API              http://localhost:${config.port}/openapi.json
  Mail inbox       http://localhost:${INBOX_PORT}
  Metro            http://localhost:${METRO_PORT} (for the development build)

  The database starts empty. "npm run seed" adds fictional listings around Shibuya.
`);
  // Each failed process has already printed its own error.
  await result.catch(() => (process.exitCode = 1));
}

await runEntryPoint(startDevelopment);
