import { emailSchema } from '@takeout/domain/account/sign-in';
import { createLimitParameterSchema, idSchema } from '@takeout/domain/api/common-schemas';
import { DAY_MS, getJapanDate, getJapanTime } from '@takeout/domain/time/japan-time';
import { findUser } from '../features/account/user-queries';
import { hashEmail } from '../features/auth/keyed-hashes';
import { deleteBan } from '../features/moderation/ban-queries';
import { listReports, type ListedReport } from '../features/moderation/report-queries';
import { banUser, setListingSuspension } from '../features/moderation/sanctions';
import type { CommandRegistrar } from './command-context';
import { createArgumentParser } from './parse-argument';

const DEFAULT_DAY_COUNT = 30;
const MAX_DAY_COUNT = 36_500;

const parseId = createArgumentParser(idSchema, 'Expected a UUID.');
const parseEmail = createArgumentParser(emailSchema, 'Expected an email address.');
const parseIdOrEmail = createArgumentParser(
  idSchema.or(emailSchema),
  'Expected a UUID or an email address.',
);
const parseDayCount = createArgumentParser(
  createLimitParameterSchema(MAX_DAY_COUNT),
  `Expected an integer from 1 to ${MAX_DAY_COUNT}.`,
);

/** Users' text is printed as JSON, so that its line breaks cannot imitate another report. */
function formatReport(report: ListedReport): string {
  const { createdAt, listingId, listingName, isSuspended, comment } = report;
  return [
    `${getJapanDate(createdAt)} ${getJapanTime(createdAt)} JST  ${report.reason}`,
    `  listing  ${listingId} ${JSON.stringify(listingName)}${isSuspended ? ' (suspended)' : ''}`,
    `  owner    ${report.ownerId}`,
    ...(comment ? [`  comment  ${JSON.stringify(comment)}`] : []),
  ].join('\n');
}

export const registerModerationCommands: CommandRegistrar = (program, context) => {
  const { database, clock, config, print } = context;

  program
    .command('list-reports')
    .description('list recent reports, oldest first')
    .option('--days <count>', 'number of days to list', parseDayCount, DEFAULT_DAY_COUNT)
    .action(async ({ days }: { days: number }) => {
      const reports = await listReports(database, new Date(clock.now().getTime() - days * DAY_MS));
      for (const report of reports) print(formatReport(report));
      print(`Reports in the last ${days} days: ${reports.length}`);
    });

  program
    .command('suspend-listing')
    .description('hide a listing from everyone but its owner, who cannot undo it')
    .argument('<listing-id>', 'UUID of the listing', parseId)
    .action(async (listingId: string) => {
      const { name } = await setListingSuspension(
        database,
        { listingId, isSuspended: true },
        clock.now(),
      );
      print(`Suspended ${JSON.stringify(name)}`);
    });

  program
    .command('restore-listing')
    .description('lift the suspension of a listing')
    .argument('<listing-id>', 'UUID of the listing', parseId)
    .action(async (listingId: string) => {
      const { name, status } = await setListingSuspension(
        database,
        { listingId, isSuspended: false },
        clock.now(),
      );
      print(`Restored ${JSON.stringify(name)}; its status is ${status}`);
    });

  program
    .command('ban-user')
    .description('sign a user out, suspend their listings and refuse their address')
    .argument('<user>', 'UUID or email address', parseIdOrEmail)
    .action(async (idOrEmail: string) => {
      const user = await findUser(database, idOrEmail.includes('@') ? 'email' : 'id', idOrEmail);
      if (!user) throw new Error(`No user has the id or address ${idOrEmail}`);
      const listingCount = await banUser(context, user);
      print(`Banned ${user.email}; suspended listings: ${listingCount}`);
    });

  program
    .command('unban-user')
    .description('let an address sign in again; its listings stay suspended')
    .argument('<email>', 'email address', parseEmail)
    .action(async (email: string) => {
      const wasBanned = await deleteBan(database, hashEmail(config.authSecret, email));
      if (!wasBanned) throw new Error(`The address ${email} is not banned`);
      print(`Unbanned ${email}`);
    });
};
