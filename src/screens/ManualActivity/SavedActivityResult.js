import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ProgressSummary } from '../../components/activities/ProgressSummary';
import { Button } from '../../components/Button';
import { StackScreen } from '../../components/screen/StackScreen';

export function SavedActivityResult({ progress }) {
  const { t } = useTranslation('activities');
  const navigation = useNavigation();

  return (
    <StackScreen
      title={t('manual.saved')}
      footer={<Button label={t('common:actions.done')} onPress={() => navigation.goBack()} />}
    >
      <ProgressSummary progresses={[progress]} />
    </StackScreen>
  );
}
