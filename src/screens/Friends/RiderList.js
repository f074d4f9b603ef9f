import { RiderCard } from '../../components/riders/RiderCard';
import { PagedList } from '../../components/states/PagedList';
import { RowSkeleton } from '../../components/states/RowSkeleton';

export function RiderList(listProps) {
  return (
    <PagedList
      keyExtractor={rider => rider.userId}
      renderItem={({ item }) => <RiderCard rider={item} />}
      skeleton={<RowSkeleton isSeparated />}
      keyboardDismissMode="on-drag"
      {...listProps}
    />
  );
}
