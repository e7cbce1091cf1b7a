/** A fault that the person who runs the server corrects, such as a wrong setting. */
export class SetupError extends Error {
  override readonly name = 'SetupError';
}

export function createConnectionError(
  databaseUrl: string,
  cause: NodeJS.ErrnoException,
): SetupError {
  return new SetupError(
    `Cannot connect to PostgreSQL at ${new URL(databaseUrl).host} (${cause.message || cause.code}). ` +
      'Start it, or set DATABASE_URL in .env (see .env.example).',
  );
}

/** Runs an entry point. A `SetupError` is printed without a stack, and any failure exits with 1. */
export async function runEntryPoint(main: () => Promise<void>): Promise<void> {
  try {
    await main();
  } catch (error) {
    console.error(error instanceof SetupError ? error.message : error);
    process.exit(1);
  }
}
