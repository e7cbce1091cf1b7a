import type { RoutePlugin } from '../../http/route-plugin';

export const webPagesRoutes: RoutePlugin = async () => undefined;
