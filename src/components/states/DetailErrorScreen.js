import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { isUnavailable } from '../../data/apiErrors';
import { StackScreen } from '../screen/StackScreen';
import { ErrorState } from './ErrorState';

/** Replaces a detail screen whose `query` failed. Retry cannot load unavailable content. */
export function DetailErrorScreen({ title, query }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  const closeAction = { label: t('actions.close'), onPress: () => navigation.goBack() };

  return (
    <StackScreen title={title}>
      {isUnavailable(query.error) ? (
        <ErrorState error={query.error} action={closeAction} />
      ) : (
        <ErrorState error={query.error} onRetry={query.refetch} />
      )}
    </StackScreen>
  );
}
