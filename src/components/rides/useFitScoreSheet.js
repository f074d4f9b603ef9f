import { useState } from 'react';
import { FitScoreSheet } from './FitScoreSheet';

/** Render `scoreSheet` outside any touchable, which would otherwise receive the sheet's presses. */
export function useFitScoreSheet(ride) {
  const [isVisible, setIsVisible] = useState(false);

  return {
    scoreSheet: isVisible && ride.fit && (
      <FitScoreSheet ride={ride} onClose={() => setIsVisible(false)} />
    ),
    openScoreSheet: () => setIsVisible(true),
  };
}
