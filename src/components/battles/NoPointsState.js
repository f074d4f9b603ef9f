import { useTranslation } from 'react-i18next';
import { useOpenChallengesAction } from '../challenges/useOpenChallengesAction';
import { EmptyState } from '../states/EmptyState';

/** Explains how points are earned, on a screen above the tabs. */
export function NoPointsState({ title }) {
  const { t } = useTranslation('battles');
  const action = useOpenChallengesAction();

  return (
    <EmptyState illustration="trophy" title={title} message={t('howToEarn')} action={action} />
  );
}
