import { useTranslation } from 'react-i18next';
import { MenuChip } from '../../../components/common/MenuChip';
import { ChooserSheet } from '../../../components/sheets/ChooserSheet';
import { optionOf } from '../../../components/sheets/OptionList';
import type { Query } from '../../../components/states/Loaded';

interface Props {
  kind: 'affiliation' | 'geofence';
  query: Query<{ id: string; name: string }[]>;
  id: string | undefined;
  onChoose(id: string | undefined): void;
}

/** Narrows history to one record of a list that is short enough to hold whole. */
export function RecordFilter({ kind, query, id, onChoose }: Props) {
  const { t } = useTranslation();
  const options = [
    { id: undefined, title: t(`console.history.${kind}.all`) },
    ...(query.currentData ?? []).map(optionOf),
  ];
  return (
    <MenuChip
      label={t(`console.history.${kind}.label`)}
      value={
        options.find(option => option.id === id)?.title ??
        t(`console.history.${kind}.one`)
      }
      selected={id !== undefined}
      renderSheet={sheet => (
        <ChooserSheet
          {...sheet}
          query={query}
          options={options}
          chosen={[id]}
          onChoose={onChoose}
        />
      )}
    />
  );
}
