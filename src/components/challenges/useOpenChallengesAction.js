import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

/** The `label` and `onPress` that lead from a screen above the tabs to this month's challenges. */
export function useOpenChallengesAction() {
  const { t } = useTranslation('challenges');
  const navigation = useNavigation();

  return {
    label: t('seeChallenges'),
    onPress: () =>
      navigation.popTo('Tabs', { screen: 'Compete', params: { section: 'challenges' } }),
  };
}
