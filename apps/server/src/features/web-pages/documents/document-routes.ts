import type { RoutePlugin } from '../../../http/route-plugin';
import { sendPage } from '../layout/page';
import { getRequestLocale } from '../request-locale';
import { buildDocumentPage } from './legal-document';
import { PRIVACY_POLICY } from './privacy-policy';
import { buildSupportPage } from './support-page';
import { TERMS_OF_USE } from './terms-of-use';

export const documentRoutes: RoutePlugin = async (server, { config: { supportEmail } }) => {
  for (const document of [TERMS_OF_USE, PRIVACY_POLICY]) {
    server.get(`/${document.name}`, { schema: { hide: true } }, (request, reply) =>
      sendPage(reply, buildDocumentPage(document, getRequestLocale(request), supportEmail)),
    );
  }

  server.get('/support', { schema: { hide: true } }, (request, reply) =>
    sendPage(reply, buildSupportPage(getRequestLocale(request), supportEmail)),
  );
};
