import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '../../components/SegmentedControl';
import { EmptyState } from '../../components/states/EmptyState';
import { useFriendRequests } from '../../data/friends/useFriendRequests';
import { RiderList } from './RiderList';

const DIRECTIONS = ['received', 'sent'];

export function RequestsSection({ onSelectSection }) {
  const { t } = useTranslation('friends');
  const [direction, setDirection] = useState('received');
  const query = useFriendRequests(direction);

  const options = DIRECTIONS.map(value => ({ value, label: t(`requests.${value}.label`) }));

  const empty = (
    <EmptyState
      illustration="inbox"
      title={t('requests.emptyTitle')}
      message={t(`requests.${direction}.emptyMessage`)}
      action={{ label: t('similar.open'), onPress: () => onSelectSection('similar') }}
    />
  );
  return (
    <RiderList
      query={query}
      header={<SegmentedControl options={options} value={direction} onChange={setDirection} />}
      empty={empty}
    />
  );
}
