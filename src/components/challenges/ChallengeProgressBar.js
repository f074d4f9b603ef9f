import { ProgressBar } from '../charts/ProgressBar';
import { getProgressFraction } from './challengeProgress';

export function ChallengeProgressBar({ challenge }) {
  return (
    <ProgressBar
      label={challenge.title}
      fraction={getProgressFraction(challenge)}
      color={challenge.progress.completedAt ? 'success' : 'accent'}
    />
  );
}
