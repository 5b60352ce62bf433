import L from 'leaflet';
import type { Point } from '../../../device/types';
import { fenceBounds } from '../fenceBounds';
import type { MapFence } from '../types';

const OSM_CREDIT =
  '© <a href="https://www.openstreetmap.org/copyright" target="_blank" rel="noreferrer">OpenStreetMap</a> contributors';
const PIN_SIZE = 44;

const toLatLng = ({ latitude, longitude }: Point) =>
  L.latLng(latitude, longitude);

export const toPoint = ({ lat, lng }: L.LatLng): Point => ({
  latitude: lat,
  longitude: lng,
});

/** Empty squares that style sheets rule into a grid. It lies under the tiles, in case those fail. */
export const gridLayer = () => new L.GridLayer({ className: 'map-grid' });

export const tileLayer = (url: string) =>
  L.tileLayer(url, {
    attribution: OSM_CREDIT,
    className: 'map-tiles',
    maxZoom: 19,
    // OpenStreetMap refuses requests that do not say which site they come from.
    referrerPolicy: 'origin',
  });

export function fenceLayer(fence: MapFence, onPress?: () => void) {
  const circle = L.circle(toLatLng(fence), {
    radius: fence.radiusM,
    className: 'fence-circle',
    weight: 2,
    fillOpacity: 0.2,
    interactive: !!onPress,
  });
  // Leaflet reads a string as HTML, so the name goes in as an element's text.
  const tag = document.createElement('span');
  tag.textContent = fence.name;
  const label = L.marker([fenceBounds([fence]).north, fence.longitude], {
    icon: L.divIcon({ html: tag, className: 'fence-tag', iconSize: [0, 0] }),
    interactive: !!onPress,
    keyboard: !!onPress,
  });
  return L.featureGroup(fence.name ? [circle, label] : [circle])
    .on('click', () => onPress?.())
    .on('keypress', event => {
      if (event.originalEvent.key === 'Enter') {
        onPress?.();
      }
    });
}

export const pinLayer = (point: Point, label: string) =>
  L.marker(toLatLng(point), {
    title: label,
    icon: L.divIcon({ className: 'map-pin', iconSize: [PIN_SIZE, PIN_SIZE] }),
    draggable: true,
    autoPan: true,
    zIndexOffset: 1000,
  });
