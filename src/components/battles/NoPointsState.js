import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../states/EmptyState';

/** Explains how points are earned, on a screen above the tabs. */
export function NoPointsState({ title }) {
  const { t } = useTranslation('battles');
  const navigation = useNavigation();

  const openChallenges = () =>
    navigation.popTo('Tabs', { screen: 'Compete', params: { section: 'challenges' } });

  return (
    <EmptyState
      illustration="trophy"
      title={title}
      message={t('howToEarn')}
      action={{ label: t('seeChallenges'), onPress: openChallenges }}
    />
  );
}
