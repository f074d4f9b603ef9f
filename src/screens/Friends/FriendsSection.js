import { useTranslation } from 'react-i18next';
import { InviteFriendRow } from '../../components/riders/InviteFriendRow';
import { RiderCard } from '../../components/riders/RiderCard';
import { RowGroup } from '../../components/RowGroup';
import { SectionHeader } from '../../components/SectionHeader';
import { EmptyState } from '../../components/states/EmptyState';
import { api } from '../../data/api';
import { useFriendRequests } from '../../data/friends/useFriendRequests';
import { usePagedQuery } from '../../data/usePagedQuery';
import { RiderList } from './RiderList';

const MAX_LEADING_REQUEST_COUNT = 2;

/** The latest requests are listed first, because their notification opens this section. */
export function FriendsSection({ onSelectSection }) {
  const { t } = useTranslation('friends');
  const friends = usePagedQuery(api.endpoints.listFriends);
  const requests = useFriendRequests('received');

  const seeAllAction = {
    label: t('common:actions.seeAll'),
    onPress: () => onSelectSection('requests'),
  };
  const latestRequests = requests.items.length > 0 && (
    <>
      <SectionHeader
        title={t('requests.title')}
        action={requests.items.length > MAX_LEADING_REQUEST_COUNT && seeAllAction}
      />
      {requests.items.slice(0, MAX_LEADING_REQUEST_COUNT).map(rider => (
        <RiderCard key={rider.userId} rider={rider} />
      ))}
    </>
  );
  const empty = (
    <EmptyState
      illustration="friends"
      title={t('list.emptyTitle')}
      message={t('list.emptyMessage')}
      action={{ label: t('similar.open'), onPress: () => onSelectSection('similar') }}
    />
  );
  return (
    <RiderList
      query={friends}
      header={
        <>
          <RowGroup>
            <InviteFriendRow />
          </RowGroup>
          {latestRequests}
        </>
      }
      empty={empty}
      getSectionTitle={() => t('list.count', { count: friends.firstPage.totalCount })}
      onRefresh={() => Promise.all([friends.refetch(), requests.refetch()])}
    />
  );
}
