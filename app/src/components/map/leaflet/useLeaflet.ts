import L from 'leaflet';
import { use, useCallback, useLayoutEffect, useRef } from 'react';
import type { Bounds } from '../fenceBounds';
import { gridLayer, tileLayer } from './layers';
import { TileUrl } from './TileUrl';

const PADDING: L.PointTuple = [28, 28];

/** A Leaflet map in `element`. It exists by the time that the caller's effects run. */
export function useLeaflet() {
  const tileUrl = use(TileUrl);
  const element = useRef<HTMLDivElement>(null);
  const map = useRef<L.Map>(null);
  const unshown = useRef<Bounds>(null);

  const show = useCallback((bounds: Bounds) => {
    const { south, west, north, east } = bounds;
    // A map in a hidden screen has no size to fit anything into yet.
    unshown.current = element.current?.clientHeight ? null : bounds;
    map.current?.fitBounds(L.latLngBounds([south, west], [north, east]), {
      padding: PADDING,
      animate: false,
    });
  }, []);

  useLayoutEffect(() => {
    if (!element.current) {
      return;
    }
    const leaflet = L.map(element.current, {
      center: [0, 0],
      zoom: 1,
      maxZoom: 19,
      zoomSnap: 0.25,
      // Leaflet throws if the map is removed while a zoom is being animated.
      zoomAnimation: false,
      trackResize: false,
      layers: tileUrl ? [gridLayer(), tileLayer(tileUrl)] : [gridLayer()],
    });
    leaflet.attributionControl.setPrefix(false);
    L.control.scale({ imperial: false }).addTo(leaflet);
    const resizes = new ResizeObserver(() => {
      leaflet.invalidateSize();
      if (unshown.current) {
        show(unshown.current);
      }
    });
    resizes.observe(element.current);
    map.current = leaflet;
    return () => {
      resizes.disconnect();
      leaflet.remove();
      map.current = null;
    };
  }, [tileUrl, show]);

  return { element, map, show };
}
