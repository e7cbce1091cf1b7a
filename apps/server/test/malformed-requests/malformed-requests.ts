import fc from 'fast-check';
import type { InjectOptions, RouteOptions } from 'fastify';
import {
  forgedCursor,
  malformedHeaders,
  malformedJson,
  malformedUrlComponent,
} from './malformed-values';
import type { RequestParts } from './valid-requests';

const PLACEHOLDER = 'PLACEHOLDER';

/** Copies of `value`, in each of which it or one of its descendants is the placeholder. */
function listPlaceholderVariants(value: unknown): unknown[] {
  if (typeof value !== 'object' || value === null) return [PLACEHOLDER];
  const descendantVariants = Object.entries(value).flatMap(([key, child]) =>
    listPlaceholderVariants(child).map((variant) =>
      Object.assign(structuredClone(value), { [key]: variant }),
    ),
  );
  return [PLACEHOLDER, ...descendantVariants];
}

export function toInjectOptions(route: RouteOptions, { params, query, body }: RequestParts) {
  const path = route.url.replace(/:(\w+)/g, (_, name) => String(params[name]));
  const search = new URLSearchParams(
    Object.entries(query).map(([name, value]) => [name, String(value)]),
  );
  return {
    method: route.method as InjectOptions['method'],
    url: `${path}?${search}`,
    headers: { 'content-type': 'application/json' },
    payload: JSON.stringify(body),
  };
}

/** Generates copies of a valid request in which one parameter, field or header is malformed. */
export function getMalformedRequests(route: RouteOptions, parts: RequestParts) {
  const validRequest = toInjectOptions(route, parts);

  const urlFaults = (['params', 'query'] as const).flatMap((partName) =>
    Object.keys(parts[partName]).map((name) => {
      const part = { ...parts[partName], [name]: PLACEHOLDER };
      const { url } = toInjectOptions(route, { ...parts, [partName]: part });
      const texts =
        name === 'cursor' ? fc.oneof(forgedCursor, malformedUrlComponent) : malformedUrlComponent;
      return texts.map((text) => ({ ...validRequest, url: url.replace(PLACEHOLDER, () => text) }));
    }),
  );
  const bodyFaults = listPlaceholderVariants(parts.body).map((body) =>
    malformedJson.map((json) => ({
      ...validRequest,
      payload: JSON.stringify(body).replace(`"${PLACEHOLDER}"`, () => json),
    })),
  );
  const headerFault = malformedHeaders.map((headers) => ({
    ...validRequest,
    headers: { ...validRequest.headers, ...headers },
  }));
  return fc.oneof(...urlFaults, ...bodyFaults, headerFault);
}
