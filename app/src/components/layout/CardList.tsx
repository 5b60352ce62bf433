import { Platform, StyleSheet, View, type FlatListProps } from 'react-native';
import { column, spacing } from '../../theme';
import { StaleNotice, type Query } from '../states/Loaded';
import { StateMessage, type StateMessageProps } from '../states/StateMessage';
import { FlatList } from './gestures';

export interface CardListProps<Item> extends FlatListProps<Item> {
  query: Query<unknown>;
  empty: StateMessageProps;
  /** Leaves room after the last card for the round add button. */
  underAddButton?: boolean;
}

/** A long list of cards, of which only those near the window are drawn. */
export function CardList<Item>({
  query,
  empty,
  underAddButton,
  ...list
}: CardListProps<Item>) {
  return (
    <>
      {query.error ? (
        <View style={styles.notice}>
          <StaleNotice query={query} />
        </View>
      ) : null}
      <FlatList
        // Lets a keyboard scroll a list whose rows are not controls.
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
        ListEmptyComponent={<StateMessage {...empty} />}
        ItemSeparatorComponent={Gap}
        contentContainerStyle={[styles.cards, underAddButton && styles.raised]}
        {...list}
      />
    </>
  );
}

const Gap = () => <View style={styles.gap} />;

const styles = StyleSheet.create({
  notice: { ...column, padding: spacing.lg, paddingBottom: 0 },
  cards: { ...column, flexGrow: 1, padding: spacing.lg },
  raised: { paddingBottom: 2 * spacing.xxxl },
  gap: { height: spacing.md },
});
