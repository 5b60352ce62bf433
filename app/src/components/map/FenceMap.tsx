import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import MapView, { Marker } from 'react-native-maps';
import { canShowMap } from '../../device/phone/buildSettings';
import { useColors, useScheme } from '../../theme';
import { StateMessage } from '../states/StateMessage';
import { fenceBounds, type Bounds } from './fenceBounds';
import { FenceCircle } from './FenceCircle';
import type { FenceMapProps } from './types';
import { useFollowFences } from './useFollowFences';

const ZOOM_OUT = 1.4;

const regionAround = ({ south, west, north, east }: Bounds) => ({
  latitude: (south + north) / 2,
  longitude: (west + east) / 2,
  latitudeDelta: Math.min((north - south) * ZOOM_OUT, north - south + 5),
  longitudeDelta: Math.min((east - west) * ZOOM_OUT, 359),
});

export function FenceMap({ fences, onPressFence, onMovePin }: FenceMapProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const scheme = useScheme();
  const map = useRef<MapView>(null);
  const pick = useFollowFences(
    fences,
    bounds => map.current?.animateToRegion(regionAround(bounds)),
    onMovePin,
  );
  const pinned = onMovePin && fences[0];

  if (!canShowMap) {
    return (
      <StateMessage
        icon="map-marker-off-outline"
        tone="neutral"
        title={t('map.missing.title')}
        message={t('map.missing.message')}
      />
    );
  }
  return (
    <MapView
      ref={map}
      aria-label={t('map.label')}
      initialRegion={regionAround(fenceBounds(fences))}
      userInterfaceStyle={scheme}
      pitchEnabled={false}
      rotateEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onPress={onMovePin && (event => pick(event.nativeEvent.coordinate))}
      style={styles.map}
    >
      {fences.map(fence => (
        <FenceCircle
          key={fence.id}
          fence={fence}
          tagged={fence !== pinned}
          onPress={onPressFence}
        />
      ))}
      {pinned && (
        <Marker
          draggable
          accessibilityLabel={t('map.pin')}
          coordinate={{
            latitude: pinned.latitude,
            longitude: pinned.longitude,
          }}
          pinColor={colors.primary}
          onDragEnd={event => pick(event.nativeEvent.coordinate)}
        />
      )}
    </MapView>
  );
}

const styles = StyleSheet.create({ map: { flex: 1 } });
