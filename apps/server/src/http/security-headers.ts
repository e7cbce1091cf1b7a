import type { FastifyHelmetOptions } from '@fastify/helmet';

export const SECURITY_HEADER_OPTIONS: FastifyHelmetOptions = {
  // The web pages have inline styles, photos and one form. Nothing may run a script.
  contentSecurityPolicy: {
    useDefaults: false,
    directives: {
      defaultSrc: ["'none'"],
      imgSrc: ["'self'", 'data:'],
      styleSrc: ["'self'", "'unsafe-inline'"],
      formAction: ["'self'"],
      baseUri: ["'none'"],
      frameAncestors: ["'none'"],
    },
  },
  // Link previews on other sites show the photos.
  crossOriginResourcePolicy: { policy: 'cross-origin' },
  // Other hosts of the deployer's domain may not have TLS.
  strictTransportSecurity: { includeSubDomains: false },
};
