import fastifyFormbody from '@fastify/formbody';
import { codeSchema, emailSchema } from '@takeout/domain/account/sign-in';
import { ApiError, type ApiErrorCode } from '@takeout/domain/api/api-error';
import { z } from 'zod';
import type { Dependencies } from '../../../dependencies';
import { prepareErrorReply } from '../../../http/error-handler';
import type { RoutePlugin } from '../../../http/route-plugin';
import { deleteUserByEmail } from '../../account/user-queries';
import { consumeCode, sendCode } from '../../auth/sign-in-codes';
import { sendPage } from '../layout/page';
import { getRequestLocale } from '../request-locale';
import { buildCodePage, buildDonePage, buildEmailPage } from './deletion-pages';
import type { DeletionError } from './deletion-strings';

/** The fields are checked in the handler, which shows a refusal in the form. */
const formSchema = z.object({
  email: z.string(),
  code: z.string().default(''),
  /** Absent when the form asks for a code. */
  step: z.literal('delete').optional(),
});

const FORM_ERRORS: Partial<Record<ApiErrorCode, DeletionError>> = {
  invalid_code: 'invalidCode',
  code_expired: 'codeExpired',
  too_many_attempts: 'tooManyAttempts',
  mail_unavailable: 'mailUnavailable',
};

async function deleteAccount(
  dependencies: Dependencies,
  { email, code: typedCode, ip }: { email: string; code: string; ip: string },
): Promise<void> {
  const { data: code } = codeSchema.safeParse(typedCode);
  if (!code) throw new ApiError('invalid_code', 'code must be six digits');
  await consumeCode(dependencies, { email, code, ip });
  await deleteUserByEmail(dependencies.database, email);
}

/** Every step answers alike for known and unknown addresses, so the page discloses no account. */
export const accountDeletionRoutes: RoutePlugin = async (server, dependencies) => {
  await server.register(fastifyFormbody);

  server.get('/account/delete', { schema: { hide: true } }, (request, reply) =>
    sendPage(reply, buildEmailPage({ locale: getRequestLocale(request), email: '' })),
  );

  server.post(
    '/account/delete',
    { schema: { hide: true, body: formSchema } },
    async (request, reply) => {
      const { body, ip } = request;
      const locale = getRequestLocale(request);
      const { data: email } = emailSchema.safeParse(body.email);
      if (!email) {
        const page = buildEmailPage({ locale, email: body.email, error: 'invalidEmail' });
        return sendPage(reply.status(400), page);
      }

      try {
        if (body.step === 'delete') {
          await deleteAccount(dependencies, { email, code: body.code, ip });
          return sendPage(reply, buildDonePage({ locale, email }));
        }
        await sendCode(dependencies, { email, locale, ip, purpose: 'account_deletion' });
        return sendPage(reply, buildCodePage({ locale, email }));
      } catch (error) {
        if (!(error instanceof ApiError && error.code in FORM_ERRORS)) throw error;
        prepareErrorReply(error, reply);
        const buildPage = body.step === 'delete' ? buildCodePage : buildEmailPage;
        return sendPage(reply, buildPage({ locale, email, error: FORM_ERRORS[error.code] }));
      }
    },
  );
};
