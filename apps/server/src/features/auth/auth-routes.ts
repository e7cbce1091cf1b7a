import {
  codeRequestSchema,
  refreshRequestSchema,
  sessionSchema,
  verifyRequestSchema,
} from '@takeout/domain/account/sign-in';
import { NO_CONTENT_RESPONSE, type RoutePlugin } from '../../http/route-plugin';
import { deleteSession } from './sessions';
import { refreshSession, signIn } from './sign-in';
import { consumeCode, sendCode } from './sign-in-codes';

export const authRoutes: RoutePlugin = async (server, dependencies) => {
  server.post(
    '/auth/code',
    {
      schema: {
        summary: 'Mail a sign-in code',
        body: codeRequestSchema,
        response: NO_CONTENT_RESPONSE,
      },
    },
    async (request, reply) => {
      await sendCode(dependencies, { ...request.body, ip: request.ip, purpose: 'sign_in' });
      return reply.status(204).send();
    },
  );

  server.post(
    '/auth/verify',
    {
      schema: {
        summary: 'Exchange a sign-in code for a session',
        body: verifyRequestSchema,
        response: { 200: sessionSchema },
      },
    },
    async (request) => {
      await consumeCode(dependencies, { ...request.body, ip: request.ip });
      return signIn(dependencies, request.body.email);
    },
  );

  server.post(
    '/auth/refresh',
    {
      schema: {
        summary: 'Issue a new access token',
        body: refreshRequestSchema,
        response: { 200: sessionSchema },
      },
    },
    (request) => refreshSession(dependencies, request.body.refreshToken),
  );

  server.post(
    '/auth/sign-out',
    {
      schema: {
        summary: 'Revoke a session',
        body: refreshRequestSchema,
        response: NO_CONTENT_RESPONSE,
      },
    },
    async (request, reply) => {
      await deleteSession(dependencies.database, request.body.refreshToken);
      return reply.status(204).send();
    },
  );
};
