import { sql, type Kysely } from 'kysely';

export async function createAccountTables(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TABLE users (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      auth_id uuid NOT NULL UNIQUE DEFAULT gen_random_uuid(),
      email text NOT NULL UNIQUE,
      display_name text NOT NULL DEFAULT '',
      role text NOT NULL DEFAULT 'diner' CHECK (role IN ('diner', 'operator')),
      terms_accepted_at timestamptz,
      created_at timestamptz NOT NULL
    );

    CREATE TABLE sessions (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      refresh_token_hash bytea NOT NULL UNIQUE,
      expires_at timestamptz NOT NULL
    );
    CREATE INDEX ON sessions (user_id);

    CREATE TABLE access_tokens (
      token_hash bytea PRIMARY KEY,
      session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE,
      expires_at timestamptz NOT NULL
    );
    CREATE INDEX ON access_tokens (session_id);

    CREATE TABLE sign_in_codes (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      email_hash bytea NOT NULL,
      ip_hash bytea NOT NULL,
      code_hash bytea NOT NULL,
      failure_count integer NOT NULL DEFAULT 0,
      is_used boolean NOT NULL DEFAULT false,
      created_at timestamptz NOT NULL
    );
    CREATE INDEX ON sign_in_codes (email_hash, created_at);
    CREATE INDEX ON sign_in_codes (ip_hash, created_at);

    CREATE TABLE sign_in_failures (
      email_hash bytea NOT NULL,
      ip_hash bytea NOT NULL,
      created_at timestamptz NOT NULL
    );
    CREATE INDEX ON sign_in_failures (email_hash, created_at);

    CREATE TABLE bans (
      email_hash bytea PRIMARY KEY,
      created_at timestamptz NOT NULL
    );
  `.execute(database);
}
