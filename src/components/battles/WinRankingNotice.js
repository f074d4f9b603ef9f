import { useTranslation } from 'react-i18next';
import { Notice } from '../Notice';

/** Explains a win that may not count for the leaderboard. `battle` is a detail or a preview. */
export function WinRankingNotice({ battle: { winRanking, maxRankedWinCount, outcome } }) {
  const { t } = useTranslation('battles');

  if (winRanking !== 'unranked' && winRanking !== 'uncertain') {
    return null;
  }
  return (
    <Notice
      title={t(`ranking.${outcome === 'won' ? 'won' : winRanking}`)}
      message={t('ranking.rule', { maxRankedWinCount })}
    />
  );
}
