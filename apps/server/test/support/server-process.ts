import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';

const SERVER_DIRECTORY = path.join(fileURLToPath(import.meta.url), '../../..');
const LISTENING_MESSAGE = /Server listening at (http:[^"]+)/;

/** Runs the production entry point in a child process, on a free loopback port. */
export async function startServerProcess(settings: { DATABASE_URL: string; SMTP_URL: string }) {
  const child = spawn(process.execPath, ['--import', 'tsx', 'src/main.ts'], {
    cwd: SERVER_DIRECTORY,
    stdio: ['ignore', 'pipe', 'inherit'],
    env: {
      MAIL_FROM: 'no-reply@takeout.example',
      AUTH_SECRET: 'a-secret-that-the-test-processes-share',
      PUBLIC_URL: 'https://takeout.example',
      SUPPORT_EMAIL: 'support@takeout.example',
      PORT: '0',
      RATE_LIMIT_PER_MINUTE: '1000000',
      ...settings,
    },
  });
  const exit = once(child, 'exit');

  const origin = await new Promise<string>((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      const address = LISTENING_MESSAGE.exec(line)?.[1];
      if (address) resolve(address);
    });
    void exit.then(([exitCode]) => reject(new Error(`The server exited with code ${exitCode}`)));
  });

  /** Resolves with the exit code, which is null if the signal killed the process. */
  async function stop(signal: NodeJS.Signals = 'SIGTERM'): Promise<number | null> {
    child.kill(signal);
    return (await exit)[0];
  }

  return { origin, stop };
}

export type ServerProcess = Awaited<ReturnType<typeof startServerProcess>>;
