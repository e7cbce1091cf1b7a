import { createHash, randomBytes } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import type pg from 'pg';
import {
  createDatabaseIfMissing,
  hasDatabase,
  replaceDatabaseName,
  withMaintenanceClient,
} from '../../dev/database-server';
import { loadDevConfig } from '../../dev/dev-config';
import { connectDatabase, withDatabase } from '../../src/database/database';
import { migrateDatabase } from '../../src/database/migrate';

const MIGRATION_DIRECTORY = path.join(
  fileURLToPath(import.meta.url),
  '../../../src/database/migrations',
);

function createDatabaseName() {
  return `takeout_test_${randomBytes(8).toString('hex')}`;
}

/** Named after the migrations' source, so that an edited migration gets a new template. */
function getTemplateName() {
  const hash = createHash('sha256');
  for (const fileName of readdirSync(MIGRATION_DIRECTORY).sort()) {
    hash.update(readFileSync(path.join(MIGRATION_DIRECTORY, fileName)));
  }
  return `takeout_template_${hash.digest('hex').slice(0, 16)}`;
}

/** Migrates under a temporary name, so that a failed migration leaves no template. */
async function createTemplateIfMissing(client: pg.Client, serverUrl: string, templateName: string) {
  await client.query('SELECT pg_advisory_lock(hashtext($1))', [templateName]);
  if (!(await hasDatabase(client, templateName))) {
    const temporaryName = createDatabaseName();
    const temporaryUrl = replaceDatabaseName(serverUrl, temporaryName);
    await createDatabaseIfMissing(temporaryUrl);
    await withDatabase(temporaryUrl, migrateDatabase);
    await client.query(`ALTER DATABASE ${temporaryName} RENAME TO ${templateName}`);
  }
  await client.query('SELECT pg_advisory_unlock_all()');
}

/** Creates a throwaway database with every table and no rows, or with no tables at all. */
export async function createTestDatabase({
  isMigrated = true,
  serverUrl = loadDevConfig().databaseUrl,
} = {}) {
  const name = createDatabaseName();
  await withMaintenanceClient(serverUrl, async (client) => {
    const templateName = isMigrated ? getTemplateName() : 'template0';
    await createTemplateIfMissing(client, serverUrl, templateName);
    await client.query(`CREATE DATABASE ${name} TEMPLATE ${templateName} ENCODING 'UTF8'`);
  });
  const url = replaceDatabaseName(serverUrl, name);
  const database = connectDatabase(url);

  async function drop() {
    await database.destroy();
    await withMaintenanceClient(serverUrl, (client) =>
      client.query(`DROP DATABASE ${name} WITH (FORCE)`),
    );
  }

  return { database, url, drop };
}

export type TestDatabase = Awaited<ReturnType<typeof createTestDatabase>>;
