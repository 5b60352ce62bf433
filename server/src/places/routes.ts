import { geocodeSchema } from '@geofence/contract';
import { wholeList } from '../core/paging';
import { ownRoute, type Route } from '../core/route';
import { PLACE_INDEX_FILE } from '../packageFiles';
import { openPlaceIndex, type PlaceIndex } from './placeIndex';
import { searchPlaces } from './search';

// Read-only, so it is opened at the first search and kept for the life of the process.
let index: PlaceIndex | undefined;

export const placeRoutes: Route[] = [
  ownRoute({
    method: 'GET',
    url: '/geocode',
    summary: 'Find a town by name, or read coordinates',
    access: ['admin'],
    query: geocodeSchema,
    handle({ query }) {
      index ??= openPlaceIndex(PLACE_INDEX_FILE);
      return wholeList(searchPlaces(index, query.q));
    },
  }),
];
