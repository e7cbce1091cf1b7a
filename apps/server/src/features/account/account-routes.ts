import { userPatchSchema, userSchema } from '@takeout/domain/account/user';
import { getUserId, SIGN_IN_REQUIRED } from '../../http/authentication';
import { NO_CONTENT_RESPONSE, type RoutePlugin } from '../../http/route-plugin';
import { deleteUser, getUser, updateUser } from './user-queries';

export const accountRoutes: RoutePlugin = async (server, { database }) => {
  server.get(
    '/me',
    {
      schema: {
        summary: 'Get the signed-in user',
        security: SIGN_IN_REQUIRED,
        response: { 200: userSchema },
      },
    },
    (request) => getUser(database, getUserId(request)),
  );

  server.patch(
    '/me',
    {
      schema: {
        summary: 'Change the display name',
        security: SIGN_IN_REQUIRED,
        body: userPatchSchema,
        response: { 200: userSchema },
      },
    },
    (request) => updateUser(database, getUserId(request), request.body),
  );

  server.delete(
    '/me',
    {
      schema: {
        summary: 'Delete the account with its sessions, favourites, listings and photos',
        security: SIGN_IN_REQUIRED,
        response: NO_CONTENT_RESPONSE,
      },
    },
    async (request, reply) => {
      await deleteUser(database, getUserId(request));
      return reply.status(204).send();
    },
  );
};
