import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

/** The `label` and `onPress` of each destination that many screens offer. */
export function useNavigationActions() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return {
    importRides: {
      label: t('activities:actions.import'),
      onPress: () => navigation.navigate('Import'),
    },
    createRide: { label: t('rides:createRide'), onPress: () => navigation.navigate('RideWizard') },
    // These two are for a screen above the tabs.
    findRide: {
      label: t('rides:myRides.find'),
      onPress: () => navigation.popTo('Tabs', { screen: 'Discover' }),
    },
    seeChallenges: {
      label: t('challenges:seeChallenges'),
      onPress: () =>
        navigation.popTo('Tabs', { screen: 'Compete', params: { section: 'challenges' } }),
    },
  };
}
