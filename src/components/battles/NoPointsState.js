import { useTranslation } from 'react-i18next';
import { EmptyState } from '../states/EmptyState';
import { useNavigationActions } from '../useNavigationActions';

/** Explains how points are earned, on a screen above the tabs. */
export function NoPointsState({ title }) {
  const { t } = useTranslation('battles');
  const { seeChallenges } = useNavigationActions();

  return (
    <EmptyState
      illustration="trophy"
      title={title}
      message={t('howToEarn')}
      action={seeChallenges}
    />
  );
}
