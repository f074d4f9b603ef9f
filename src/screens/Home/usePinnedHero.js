import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useGetRideQuery } from '../../data/api';

/**
 * A failed Join refetches the recommendations, whose new hero would receive the rider's next tap.
 * A pinned hero stays, with its current state, until it is unpinned or the screen loses focus.
 */
export function usePinnedHero(recommendedHero) {
  const navigation = useNavigation();
  const [pinnedHero, setPinnedHero] = useState(null);
  const isReplaced = pinnedHero !== null && pinnedHero.id !== recommendedHero?.id;
  const { currentData: detail } = useGetRideQuery({ id: pinnedHero?.id }, { skip: !isReplaced });

  useEffect(() => navigation.addListener('blur', () => setPinnedHero(null)), [navigation]);

  return {
    hero: isReplaced ? { ...pinnedHero, ...detail } : recommendedHero,
    pinHero: setPinnedHero,
    unpinHero: () => setPinnedHero(null),
  };
}
