import { createCollectionSchema, idSchema } from '@takeout/domain/api/common-schemas';
import {
  menuItemInputSchema,
  menuItemSchema,
  menuPatchSchema,
  upsertMenuItems,
} from '@takeout/domain/listing/menu-item';
import type { RoutePlugin } from '../../http/route-plugin';
import { loadReadableListing } from '../listings/load-listings';
import { handleOwnerWrite, listingParamsSchema, OWNER_WRITE_SCHEMA } from '../listings/owner-write';

const MENU_ITEM_SCHEMA = {
  ...OWNER_WRITE_SCHEMA,
  params: listingParamsSchema.extend({ itemId: idSchema }),
};

export const menuRoutes: RoutePlugin = async (server, dependencies) => {
  server.get(
    '/listings/:id/menu',
    {
      schema: {
        summary: 'List the menu items in display order',
        params: listingParamsSchema,
        response: { 200: createCollectionSchema(menuItemSchema) },
      },
    },
    async ({ params, userId }) => {
      const { menu } = await loadReadableListing(dependencies.database, params.id, userId);
      return { items: menu };
    },
  );

  server.patch(
    '/listings/:id/menu',
    {
      schema: {
        ...OWNER_WRITE_SCHEMA,
        summary: 'Add or replace several menu items in one transaction',
        body: menuPatchSchema,
      },
    },
    (request) =>
      handleOwnerWrite(dependencies, request, (listing) => ({
        menu: upsertMenuItems(listing, request.body.items),
      })),
  );

  server.put(
    '/listings/:id/menu/:itemId',
    {
      schema: {
        ...MENU_ITEM_SCHEMA,
        summary: 'Add or replace a menu item',
        body: menuItemInputSchema,
      },
    },
    (request) =>
      handleOwnerWrite(dependencies, request, (listing) => ({
        menu: upsertMenuItems(listing, [{ ...request.body, id: request.params.itemId }]),
      })),
  );

  server.delete(
    '/listings/:id/menu/:itemId',
    { schema: { ...MENU_ITEM_SCHEMA, summary: 'Delete a menu item' } },
    (request) =>
      handleOwnerWrite(dependencies, request, ({ menu }) => ({
        menu: menu.filter(({ id }) => id !== request.params.itemId),
      })),
  );
};
