import { createContext } from 'react';

/** The server's `MAP_TILE_URL`. Empty means no tiles. */
export const TileUrl = createContext('');
