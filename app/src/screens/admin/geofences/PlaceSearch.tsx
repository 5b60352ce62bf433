import type { Place } from '@geofence/contract';
import { skipToken } from '@reduxjs/toolkit/query';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { usePlacesQuery } from '../../../api/geofenceService';
import { Icon } from '../../../components/common/Icon';
import { SearchField } from '../../../components/forms/SearchField';
import { Group } from '../../../components/layout/Group';
import { ListRow } from '../../../components/layout/ListRow';
import { useFailureText } from '../../../hooks/useFailureText';
import { useSearch } from '../../../hooks/useSearch';

const PLACES_SHOWN = 5;

export function PlaceSearch({ onPick }: { onPick(place: Place): void }) {
  const { t } = useTranslation();
  const describe = useFailureText();
  const { field, term } = useSearch();
  const query = usePlacesQuery(term ?? skipToken);
  const places = (term && !query.error && query.data) || [];
  const foundNothing = query.currentData?.length === 0;

  function pick(place: Place) {
    Keyboard.dismiss();
    field.onChangeText('');
    onPick(place);
  }

  return (
    <>
      <SearchField
        {...field}
        labelHidden={false}
        label={t('console.geofence.search')}
        placeholder={t('console.geofence.searchPlaceholder')}
        hint={t(`console.geofence.${foundNothing ? 'noPlace' : 'searchHint'}`)}
        error={query.error && describe(query.error).message}
        onSubmitEditing={() => term && query.refetch()}
      />
      {places.length > 0 && (
        <Group rows>
          {places.slice(0, PLACES_SHOWN).map(place => (
            <ListRow
              key={`${place.label} ${place.latitude} ${place.longitude}`}
              title={place.label}
              trailing={<Icon name="map-marker-outline" color="primary" />}
              onPress={() => pick(place)}
            />
          ))}
        </Group>
      )}
    </>
  );
}
