import { useNavigation } from '@react-navigation/native';
import FileUp from 'lucide-react-native/icons/file-up';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../Button';
import { OptionSheet } from '../sheets/OptionSheet';

/** Offers Import and manual entry, or opens Import directly when `isRecordedOnly`. */
export function AddRideButton({ isRecordedOnly }) {
  const { t } = useTranslation('activities');
  const navigation = useNavigation();
  const [isChoosing, setIsChoosing] = useState(false);

  const options = [
    { value: 'Import', label: t('actions.import'), icon: FileUp },
    { value: 'ManualActivity', label: t('actions.enterManually'), icon: Pencil },
  ];

  const handlePress = () => (isRecordedOnly ? navigation.navigate('Import') : setIsChoosing(true));

  return (
    <>
      <Button label={t('list.add')} onPress={handlePress} />
      <OptionSheet
        isVisible={isChoosing}
        title={t('list.add')}
        options={options}
        onSelect={screenName => navigation.navigate(screenName)}
        onClose={() => setIsChoosing(false)}
      />
    </>
  );
}
