import 'leaflet/dist/leaflet.css';
import './map.css';
import L from 'leaflet';
import { useEffect, useEffectEvent, type CSSProperties } from 'react';
import { useTranslation } from 'react-i18next';
import type { Point } from '../../../device/types';
import { useColors } from '../../../theme';
import type { FenceMapProps } from '../types';
import { useFollowFences } from '../useFollowFences';
import { fenceLayer, pinLayer, toPoint } from './layers';
import { useLeaflet } from './useLeaflet';

interface Props extends Omit<FenceMapProps, 'onMovePin'> {
  pin?: { point?: Point; label: string; onMove(point: Point): void };
}

export function LeafletMap({ fences, onPressFence, pin }: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  const { element, map, show } = useLeaflet();
  const pick = useFollowFences(fences, show, pin?.onMove);

  const press = useEffectEvent((id: string) => onPressFence?.(id));
  const drawFences = useEffectEvent(() =>
    L.layerGroup(
      fences.map(fence =>
        fenceLayer(fence, onPressFence && (() => press(fence.id))),
      ),
    ),
  );
  // Callers make their lists anew at each render, so the content decides when to redraw.
  const content = JSON.stringify(fences);
  useEffect(() => {
    const layer = drawFences();
    map.current?.addLayer(layer);
    return () => {
      layer.remove();
    };
  }, [map, content]);

  const movePin = useEffectEvent((to: L.LatLng) => pick(toPoint(to)));
  useEffect(() => {
    map.current?.on('click', event => movePin(event.latlng));
  }, [map]);

  const { latitude, longitude } = pin?.point ?? {};
  const label = pin?.label;
  useEffect(() => {
    if (latitude === undefined || longitude === undefined || !label) {
      return;
    }
    const marker = pinLayer({ latitude, longitude }, label);
    marker.on('click dragend', () => movePin(marker.getLatLng()));
    map.current?.addLayer(marker);
    return () => {
      marker.remove();
    };
  }, [map, latitude, longitude, label]);

  const palette = Object.fromEntries(
    Object.entries(colors).map(([name, color]) => [`--${name}`, color]),
  ) as CSSProperties;
  return (
    <div className="map-frame" style={palette}>
      <div ref={element} role="group" aria-label={t('map.label')} />
    </div>
  );
}
