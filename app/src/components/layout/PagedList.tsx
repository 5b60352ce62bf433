import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Pages } from '../../hooks/usePages';
import { Button } from '../common/Button';
import { Loaded } from '../states/Loaded';
import { CardList, type CardListProps } from './CardList';

interface Props<Item> extends Omit<
  CardListProps<Item>,
  'query' | 'data' | 'renderItem'
> {
  pages: Pages<Item>;
  renderRow(item: Item, previous: Item | undefined): ReactElement;
}

/** A list that loads its next page as the end comes into view. */
export function PagedList<Item>({ pages, renderRow, ...list }: Props<Item>) {
  const { t } = useTranslation();
  const { query, items, loadMore, onScroll } = pages;
  // For a page that failed, and for people who do not scroll with a finger.
  const more = (
    <Button
      variant="plain"
      label={t('common.loadMore')}
      busy={query.isFetching}
      onPress={loadMore}
    />
  );
  return (
    <Loaded query={query}>
      {() => (
        <CardList
          {...list}
          query={query}
          data={items}
          renderItem={({ item, index }) => renderRow(item, items[index - 1])}
          onEndReached={query.error ? undefined : loadMore}
          onScroll={onScroll}
          onEndReachedThreshold={1}
          ListFooterComponent={query.hasNextPage ? more : null}
        />
      )}
    </Loaded>
  );
}
