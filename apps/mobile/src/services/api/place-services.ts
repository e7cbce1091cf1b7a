import { createCollectionSchema } from '@takeout/domain/api/common-schemas';
import {
  placeSchema,
  placeSuggestionSchema,
  reverseResultSchema,
} from '@takeout/domain/places/place';
import type { Services } from '../services';
import { createHttpClient } from './http-client';

const placesSchema = createCollectionSchema(placeSchema);
const suggestionsSchema = createCollectionSchema(placeSuggestionSchema);

export function createPlaceServices(
  options: Pick<Services, 'apiUrl' | 'fetch'>,
): Pick<Services, 'geocoder' | 'reverseGeocoder' | 'placeLookup'> {
  const send = createHttpClient(options);
  return {
    geocoder: {
      async search(q, lat, lng, limit) {
        const query = { q, lat, lng, limit };
        const body = await send({ method: 'GET', path: '/places/search', query });
        return placesSchema.parse(body).items;
      },
    },
    reverseGeocoder: {
      async lookup(lat, lng) {
        const body = await send({ method: 'GET', path: '/places/reverse', query: { lat, lng } });
        return reverseResultSchema.parse(body).address;
      },
    },
    placeLookup: {
      async suggest(q, lat, lng) {
        const body = await send({ method: 'GET', path: '/places/suggest', query: { q, lat, lng } });
        return suggestionsSchema.parse(body).items;
      },
    },
  };
}
