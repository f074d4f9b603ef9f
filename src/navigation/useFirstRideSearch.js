import { useEffect } from 'react';
import { useAccountValue } from '../data/useAccountValue';
import { navigationRef } from './navigationRef';

/** Opens Discover with the answers given during onboarding, whose navigator has no such screen. */
export function useFirstRideSearch() {
  const [firstRideAnswers, setFirstRideAnswers] = useAccountValue('firstRideAnswers');

  useEffect(() => {
    if (firstRideAnswers) {
      setFirstRideAnswers(null);
      navigationRef.navigate('Tabs', { screen: 'Discover', params: { firstRideAnswers } });
    }
  }, [firstRideAnswers, setFirstRideAnswers]);
}
