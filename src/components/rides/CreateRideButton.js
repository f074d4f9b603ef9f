import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../IconButton';

export function CreateRideButton() {
  const { t } = useTranslation('rides');
  const navigation = useNavigation();

  return (
    <IconButton
      icon={Plus}
      label={t('createRide')}
      variant="inverse"
      onPress={() => navigation.navigate('RideWizard')}
    />
  );
}
