import type { RoutePlugin } from '../../http/route-plugin';
import { menuRoutes } from '../menu/menu-routes';
import { nearbyRoutes } from '../nearby/nearby-routes';
import { photosRoutes } from '../photos/photos-routes';
import { stopsRoutes } from '../stops/stops-routes';
import { availabilityRoutes } from './availability-routes';
import { listingCrudRoutes } from './listing-crud-routes';

export const listingsRoutes: RoutePlugin = async (server, dependencies) => {
  server.register(nearbyRoutes, dependencies);
  server.register(listingCrudRoutes, dependencies);
  server.register(availabilityRoutes, dependencies);
  server.register(menuRoutes, dependencies);
  server.register(stopsRoutes, dependencies);
  server.register(photosRoutes, dependencies);
};
