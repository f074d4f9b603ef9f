import { useTranslation } from 'react-i18next';
import { StackScreen } from '../../components/screen/StackScreen';
import { EmptyState } from '../../components/states/EmptyState';
import { RiderActionMenu } from './RiderActionMenu';

/** Keeps the menu, so that a block by the other rider prevents neither a report nor a block. */
export function UnavailableRider({ userId }) {
  const { t } = useTranslation('friends', { keyPrefix: 'rider' });

  return (
    <StackScreen title={t('title')} actions={<RiderActionMenu rider={{ userId }} />}>
      <EmptyState
        illustration="search"
        title={t('unavailableTitle')}
        message={t('unavailableMessage')}
      />
    </StackScreen>
  );
}
