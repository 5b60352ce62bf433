import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { Icon } from '../common/Icon';
import { SearchField } from '../forms/SearchField';
import { ListRow } from '../layout/ListRow';
import { StateMessage, type StateMessageProps } from '../states/StateMessage';

export interface Option {
  /** Undefined for "all", which lifts a filter. */
  id: string | undefined;
  title: string;
  detail?: string;
}

export interface OptionListProps {
  options: Option[];
  chosen: Option['id'][];
  onChoose(id: Option['id']): void;
  multiple?: boolean;
  onEndReached?(): void;
  /** Shown when there is nothing to choose from. By default it speaks of the search. */
  empty?: StateMessageProps;
}

export const optionOf = ({
  id,
  name,
}: {
  id: string;
  name: string;
}): Option => ({ id, title: name });

const MARKS = {
  radio: { on: 'radiobox-marked', off: 'radiobox-blank' },
  checkbox: { on: 'checkbox-marked', off: 'checkbox-blank-outline' },
} as const;

export function OptionList(props: OptionListProps) {
  const { t } = useTranslation();
  const role = props.multiple ? 'checkbox' : 'radio';

  function renderOption({ id, ...words }: Option) {
    const checked = props.chosen.includes(id);
    return (
      <ListRow
        {...words}
        role={role}
        aria-checked={checked}
        onPress={() => props.onChoose(id)}
        trailing={
          <Icon
            name={MARKS[role][checked ? 'on' : 'off']}
            color={checked ? 'primary' : 'outline'}
          />
        }
      />
    );
  }

  return (
    <FlatList
      testID="option-list"
      data={props.options}
      keyExtractor={({ id }) => id ?? 'all'}
      renderItem={({ item }) => renderOption(item)}
      initialNumToRender={15}
      onEndReached={props.onEndReached}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.list}
      ListEmptyComponent={
        <StateMessage
          icon="magnify"
          title={t('common.search.noMatch')}
          message={t('common.search.noMatchHint')}
          {...props.empty}
        />
      }
    />
  );
}

export function OptionSearch(field: {
  value: string;
  onChangeText(text: string): void;
}) {
  const { t } = useTranslation();
  return (
    <View style={styles.search}>
      <SearchField {...field} label={t('common.search.label')} />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { paddingBottom: spacing.lg },
  search: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
