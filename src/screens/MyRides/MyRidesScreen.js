import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CreateRideButton } from '../../components/rides/CreateRideButton';
import { InvitationCard } from '../../components/rides/InvitationCard';
import { RideCard } from '../../components/rides/RideCard';
import { StackScreen } from '../../components/screen/StackScreen';
import { EmptyState } from '../../components/states/EmptyState';
import { PagedList } from '../../components/states/PagedList';
import { UnderlineTabs } from '../../components/UnderlineTabs';
import { useNavigationActions } from '../../components/useNavigationActions';
import { useListClosedChatsQuery } from '../../data/api';
import { useMyRides } from '../../data/rides/useMyRides';
import { ClosedChats } from './ClosedChats';

const SECTIONS = {
  upcoming: { ListItem: RideCard, illustration: 'calendar' },
  invited: { ListItem: InvitationCard, illustration: 'inbox' },
  past: { ListItem: RideCard, illustration: 'route' },
};

export function MyRidesScreen({ route: { params } }) {
  const { t } = useTranslation('rides');
  const { findRide } = useNavigationActions();
  const [section, setSection] = useState(params?.section ?? 'upcoming');
  const query = useMyRides(section);
  const { items: invitations } = useMyRides('invited');
  const { currentData: closedChats } = useListClosedChatsQuery({}, { skip: section !== 'past' });

  const { ListItem, illustration } = SECTIONS[section];
  const tabs = Object.keys(SECTIONS).map(value => ({
    value,
    label: t(`myRides.${value}.tab`),
    badgeCount: value === 'invited' ? invitations.length : 0,
  }));

  const empty = (
    <EmptyState
      illustration={illustration}
      title={t(`myRides.${section}.emptyTitle`)}
      message={t(`myRides.${section}.emptyMessage`)}
      action={findRide}
    />
  );
  return (
    <StackScreen
      title={t('myRides.title')}
      actions={<CreateRideButton />}
      toolbar={<UnderlineTabs options={tabs} value={section} onChange={setSection} />}
      isScrollable={false}
    >
      <PagedList
        key={section}
        query={query}
        header={closedChats?.items.length > 0 && <ClosedChats chats={closedChats.items} />}
        renderItem={({ item }) => <ListItem ride={item} />}
        empty={empty}
      />
    </StackScreen>
  );
}
