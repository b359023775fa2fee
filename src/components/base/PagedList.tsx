import { FlashList, type FlashListProps, type ListRenderItem } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { isRefusal } from '@/api/errors';
import type { CursorListQuery } from '@/hooks/useCursorListQuery';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { createStyles } from '@/styles';

import { Button } from './Button';
import { ListCell } from './ListCell';
import { QueryState } from './QueryState';
import { SkeletonList } from './Skeleton';

interface PagedListProps<Item> extends Pick<
  FlashListProps<Item>,
  'renderItem' | 'keyExtractor' | 'numColumns' | 'extraData' | 'ItemSeparatorComponent'
> {
  query: CursorListQuery<Item>;
  empty: ReactNode;
  /** Scrolls with the items, and is shown in every state. */
  header?: ReactElement;
  /** Called whenever the user refetches `query`: on pull to refresh and on "Try again". */
  refetchHeader?: () => Promise<unknown>;
  skeleton?: ReactNode;
  /** Space after the last item, such as for a floating button. */
  bottomInset?: number;
  /** Joins the items into one card, where they are otherwise separate. */
  isGrouped?: boolean;
}

function ItemGap() {
  return <View style={useStyles().gap} />;
}

/** Fills its parent and brings its own horizontal padding: use it in a `Screen` without padding. */
export function PagedList<Item>({
  query,
  empty,
  header,
  refetchHeader,
  skeleton,
  bottomInset = 0,
  isGrouped = false,
  renderItem,
  ...listProps
}: PagedListProps<Item>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { data, error, fetchStatus } = query;
  const refetch = () => Promise.all([query.refetch(), refetchHeader?.()]);
  const { isRefreshing, onRefresh } = usePullToRefresh(refetch);
  const loadNextPage = () => {
    if (query.hasNextPage) void query.fetchNextPage({ cancelRefetch: false });
  };

  const renderCell: ListRenderItem<Item> = (info) => (
    <ListCell isFirst={info.index === 0} isLast={info.index + 1 === data?.length}>
      {renderItem?.(info)}
    </ListCell>
  );

  return (
    <FlashList
      ItemSeparatorComponent={isGrouped ? undefined : ItemGap}
      {...listProps}
      renderItem={isGrouped ? renderCell : renderItem}
      data={isRefusal(error) ? [] : data}
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
      // By default FlashList holds its position, which would hide an item added at the top.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshing={isRefreshing}
      onRefresh={onRefresh}
      onEndReached={loadNextPage}
      ListHeaderComponent={header && <View style={styles.header}>{header}</View>}
      ListEmptyComponent={
        <QueryState query={{ data, error, fetchStatus, refetch }} skeleton={skeleton}>
          {() => empty}
        </QueryState>
      }
      ListFooterComponent={
        <View style={[styles.footer, { paddingBottom: bottomInset }]}>
          {query.isFetchingNextPage && <SkeletonList rowCount={1} />}
          {query.isFetchNextPageError && !query.isFetchingNextPage && (
            <Button label={t('retry')} icon="refresh" variant="secondary" onPress={loadNextPage} />
          )}
        </View>
      }
    />
  );
}

const useStyles = createStyles(({ spacing }) => ({
  content: { flexGrow: 1, paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  header: { gap: spacing.ms, paddingBottom: spacing.ms },
  gap: { height: spacing.sm },
  footer: { paddingTop: spacing.sm },
}));
