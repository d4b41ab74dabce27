import { FlashList } from '@shopify/flash-list';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { COLORS, SPACING } from '../../constants/theme';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { isAccessError } from '../../utils/errors';
import AppText from './AppText';
import QueryView from './QueryView';
import RefreshFailure from './RefreshFailure';
import RowFrame from './RowFrame';
import Stack from './Stack';

const getItemId = (item) => item.id;
// Otherwise a row that is added at the top would appear above the visible area.
const FIXED_SCROLL_POSITION = { disabled: true };

/**
 * A virtualized list of a useApiList query, with every state, pull to refresh and paging. It fills
 * a Screen. Other props go to FlashList.
 *
 * @param {object[]} [props.items] What to show instead of `query.data`, such as with pending items.
 * @param {(item: object, index: number) => import('react').ReactNode} props.renderItem
 * @param {(item: object) => string} [props.getSectionTitle] Adjacent equal titles share a card.
 * @param {boolean} [props.isGrouped] False for items that are cards of their own.
 */
export default function PagedList({
  query,
  items = query.data,
  renderItem,
  header,
  emptyState,
  skeleton,
  getSectionTitle,
  isGrouped = true,
  ...listProps
}) {
  const refreshControl = useRefreshControl(query.refetch);
  const rows = isAccessError(query.error) ? [] : (items ?? []);

  function renderRow({ item, index }) {
    const title = getSectionTitle?.(item);
    const isInSameSection = (otherItem) => otherItem && getSectionTitle?.(otherItem) === title;
    const isFirst = !isInSameSection(rows[index - 1]);
    return (
      <>
        {title && isFirst ? (
          <AppText
            role="heading"
            variant="overline"
            style={[styles.sectionTitle, index > 0 && styles.laterSectionTitle]}
          >
            {title}
          </AppText>
        ) : null}
        {isGrouped ? (
          <RowFrame isFirst={isFirst} isLast={!isInSameSection(rows[index + 1])}>
            {renderItem(item, index)}
          </RowFrame>
        ) : (
          <View style={styles.spaced}>{renderItem(item, index)}</View>
        )}
      </>
    );
  }

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetchingNextPage) {
      query.fetchNextPage();
    }
  }

  return (
    <FlashList
      data={rows}
      renderItem={renderRow}
      keyExtractor={getItemId}
      onEndReached={loadNextPage}
      refreshControl={refreshControl}
      maintainVisibleContentPosition={FIXED_SCROLL_POSITION}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <>
          {header ? <Stack style={styles.spaced}>{header}</Stack> : null}
          {rows.length > 0 ? <RefreshFailure query={query} style={styles.spaced} /> : null}
        </>
      }
      ListEmptyComponent={
        <View style={!query.isPending && styles.placeholder}>
          <QueryView query={query} skeleton={skeleton} isCompact={Boolean(header)}>
            {() => emptyState}
          </QueryView>
        </View>
      }
      ListFooterComponent={
        query.isFetchingNextPage ? (
          <ActivityIndicator color={COLORS.primaryText} style={styles.placeholder} />
        ) : null
      }
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.xl },
  spaced: { marginBottom: SPACING.md },
  sectionTitle: { marginBottom: 10 },
  laterSectionTitle: { marginTop: SPACING.lg },
  placeholder: { paddingTop: SPACING.xl },
});
