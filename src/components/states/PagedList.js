import { useTranslation } from 'react-i18next';
import { ActivityIndicator, FlatList } from 'react-native';
import { isUnavailable } from '../../data/apiErrors';
import { useTheme } from '../../theme/useTheme';
import { Column } from '../Column';
import { useReportUpdatedAt } from '../screen/ContentAgeProvider';
import { useScrollViewProps } from '../screen/useScrollViewProps';
import { SectionHeader } from '../SectionHeader';
import { CardSkeleton } from './CardSkeleton';
import { ErrorNotice } from './ErrorNotice';
import { ErrorState } from './ErrorState';

function ListPlaceholder({ query, skeleton, empty }) {
  if (query.isLoading) {
    return skeleton;
  }
  return query.error ? <ErrorState error={query.error} onRetry={query.refetch} /> : empty;
}

export function ListFooter({ query }) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  if (query.isFetchingNextPage) {
    return <ActivityIndicator aria-label={t('loading')} color={colors.textSecondary} />;
  }
  // The screen's offline banner already reports an unreachable server.
  if (query.error?.code === 'NETWORK_UNREACHABLE') {
    return null;
  }
  return <ErrorNotice error={query.error} onRetry={query.refetch} />;
}

/**
 * A virtualised list of a `usePagedQuery` result, with all of its states.
 *
 * @param {object} props
 * @param {(item: object) => string} [props.getSectionTitle] A header precedes each new title.
 */
export function PagedList({
  query,
  renderItem,
  getSectionTitle,
  header,
  skeleton = <CardSkeleton />,
  empty,
  onRefresh = query.refetch,
  contentContainerStyle,
  ...flatListProps
}) {
  const scrollViewProps = useScrollViewProps({ onRefresh, contentStyle: contentContainerStyle });
  useReportUpdatedAt(query.updatedAt);

  const items = isUnavailable(query.error) ? [] : query.items;

  function renderSectionedItem({ item, index }) {
    const title = getSectionTitle(item);
    const startsSection = index === 0 || title !== getSectionTitle(items[index - 1]);
    return (
      <Column>
        {startsSection && <SectionHeader title={title} />}
        {renderItem({ item, index })}
      </Column>
    );
  }

  return (
    <FlatList
      {...scrollViewProps}
      data={items}
      renderItem={getSectionTitle ? renderSectionedItem : renderItem}
      onEndReached={() => query.fetchNextPage()}
      onEndReachedThreshold={1}
      ListHeaderComponent={header ? <Column>{header}</Column> : null}
      ListEmptyComponent={<ListPlaceholder query={query} skeleton={skeleton} empty={empty} />}
      ListFooterComponent={items.length > 0 ? <ListFooter query={query} /> : null}
      {...flatListProps}
    />
  );
}
