import { useNavigation } from '@react-navigation/native';
import Upload from 'lucide-react-native/icons/upload';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../states/EmptyState';
import { useNavigationActions } from '../useNavigationActions';

/** An EmptyState whose actions lead to the import and to manual entry. */
export function AddRidesEmptyState(emptyStateProps) {
  const { t } = useTranslation('activities');
  const navigation = useNavigation();
  const { importRides } = useNavigationActions();

  return (
    <EmptyState
      illustration="activities"
      action={{ ...importRides, icon: Upload }}
      secondaryAction={{
        label: t('actions.enterManually'),
        onPress: () => navigation.navigate('ManualActivity'),
      }}
      {...emptyStateProps}
    />
  );
}
