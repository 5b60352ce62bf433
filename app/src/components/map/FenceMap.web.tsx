import { lazy, Suspense } from 'react';
import { useTranslation } from 'react-i18next';
import { LoadFailure } from '../states/LoadFailure';
import { Loading } from '../states/Loading';
import type { FenceMapProps } from './types';

// The map's code comes over the network, and the form around it must outlive a failure.
const LeafletMap = lazy(() =>
  import('./leaflet/LeafletMap').then(
    module => ({ default: module.LeafletMap }),
    error => ({
      default: () => (
        <LoadFailure error={error} onRetry={() => location.reload()} />
      ),
    }),
  ),
);

export function FenceMap({ fences, onPressFence, onMovePin }: FenceMapProps) {
  const { t } = useTranslation();
  return (
    <Suspense fallback={<Loading />}>
      <LeafletMap
        fences={fences}
        onPressFence={onPressFence}
        pin={
          onMovePin && {
            point: fences[0],
            label: t('map.pin'),
            onMove: onMovePin,
          }
        }
      />
    </Suspense>
  );
}
