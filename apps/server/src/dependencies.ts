import type { Clock } from '@takeout/domain/time/clock';
import type { Config } from './config';
import type { Database } from './database/database';
import type { Mailer } from './mail/mailer';

/** What an entry point constructs and every route receives. */
export interface Dependencies {
  database: Database;
  mailer: Mailer;
  clock: Clock;
  config: Config;
}
