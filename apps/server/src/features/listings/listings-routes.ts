import type { RoutePlugin } from '../../http/route-plugin';

export const listingsRoutes: RoutePlugin = async () => undefined;
