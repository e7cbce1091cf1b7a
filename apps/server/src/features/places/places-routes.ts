import type { RoutePlugin } from '../../http/route-plugin';

export const placesRoutes: RoutePlugin = async () => undefined;
