import { useNavigation } from '@react-navigation/native';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Upload from 'lucide-react-native/icons/upload';
import { useTranslation } from 'react-i18next';
import { OptionSheet } from '../sheets/OptionSheet';

export function AddRideSheet({ isVisible, onClose }) {
  const { t } = useTranslation('activities');
  const navigation = useNavigation();

  const options = [
    { value: 'Import', label: t('actions.import'), icon: Upload },
    { value: 'ManualActivity', label: t('actions.enterManually'), icon: PencilLine },
  ];

  return (
    <OptionSheet
      isVisible={isVisible}
      title={t('list.add')}
      options={options}
      onSelect={screenName => navigation.navigate(screenName)}
      onClose={onClose}
    />
  );
}
