import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useGeofencesQuery } from '../../../api/geofenceService';
import { ListRow } from '../../../components/layout/ListRow';
import { ChooserSheet } from '../../../components/sheets/ChooserSheet';
import type { MemberFieldProps } from './memberForm';

const NAMES_SHOWN = 3;

export function GeofencesField({ control }: MemberFieldProps) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'geofenceIds' });
  const affiliationId = useWatch({ control, name: 'affiliationId' });
  const query = useGeofencesQuery(
    { affiliationId },
    { refetchOnMountOrArgChange: true },
  );
  const fences = query.currentData ?? [];
  const title = t('console.member.geofences');

  // While the sheet is open, what was assigned on opening stays at its top.
  const [pinned, setPinned] = useState<string[]>();
  const rank = (id: string) => (pinned?.includes(id) ? 0 : 1);

  function summary() {
    if (field.value.length === 0) {
      return t('console.member.noGeofences');
    }
    const assigned = fences.filter(({ id }) => field.value.includes(id));
    const names = assigned
      .slice(0, NAMES_SHOWN)
      .map(({ name }) => name)
      .join(', ');
    const count = assigned.length - NAMES_SHOWN;
    return count > 0
      ? t('console.member.moreGeofences', { names, count })
      : names;
  }

  const toggle = (id: string | undefined) =>
    field.onChange(
      field.value.some(assigned => assigned === id)
        ? field.value.filter(assigned => assigned !== id)
        : [...field.value, id],
    );

  return (
    <>
      <ListRow
        title={title}
        detail={summary()}
        error={fieldState.error?.message}
        onPress={() => setPinned(field.value)}
      />
      {pinned && (
        <ChooserSheet
          multiple
          title={title}
          query={query}
          options={[...fences]
            .sort((a, b) => rank(a.id) - rank(b.id))
            .map(({ id, name, active }) => ({
              id,
              title: name,
              detail: active ? undefined : t('console.inactive'),
            }))}
          empty={{
            icon: 'map-marker-radius-outline',
            title: t('console.geofences.empty'),
            message: t('console.member.nothingToAssign'),
          }}
          chosen={field.value}
          onChoose={toggle}
          onClose={() => setPinned(undefined)}
        />
      )}
    </>
  );
}
