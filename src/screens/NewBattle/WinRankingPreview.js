import { useWatch } from 'react-hook-form';
import { WinRankingNotice } from '../../components/battles/WinRankingNotice';
import { usePreviewBattleQuery } from '../../data/api';
import { expandToWholeDays } from './battleForm';

export function WinRankingPreview({ control, timeZone }) {
  const { opponentId, ...values } = useWatch({ control });
  const { endAt } = expandToWholeDays(values, timeZone);
  const { currentData: preview } = usePreviewBattleQuery(
    { opponentId, endAt },
    { skip: !opponentId },
  );

  return preview ? <WinRankingNotice battle={preview} /> : null;
}
