import { searchForm } from '@geofence/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { page } from '../../theme';
import { Button } from '../common/Button';
import { Loaded, type Query } from '../states/Loaded';
import {
  OptionList,
  OptionSearch,
  type Option,
  type OptionListProps,
} from './OptionList';
import { Sheet } from './Sheet';

const MOST_WITHOUT_SEARCH = 7;

interface Props extends OptionListProps {
  title: string;
  /** Where the options come from. */
  query: Query<unknown>;
  onClose(): void;
}

/** Picks one option and closes, or ticks several. A long list gets a search box. */
export function ChooserSheet({ title, query, onClose, ...list }: Props) {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const isLong = list.options.length > MOST_WITHOUT_SEARCH;
  const term = searchForm(search);

  function choose(id: Option['id']) {
    list.onChoose(id);
    if (!list.multiple) {
      onClose();
    }
  }

  return (
    <Sheet title={title} tall={isLong} onClose={onClose}>
      {isLong && <OptionSearch value={search} onChangeText={setSearch} />}
      <Loaded query={query}>
        {() => (
          <OptionList
            {...list}
            options={list.options.filter(option =>
              searchForm(option.title).includes(term),
            )}
            empty={term ? undefined : list.empty}
            onChoose={choose}
          />
        )}
      </Loaded>
      {list.multiple && (
        <View style={page}>
          <Button label={t('common.done')} onPress={onClose} />
        </View>
      )}
    </Sheet>
  );
}
