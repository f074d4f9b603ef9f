import { ProgressBar } from '../charts/ProgressBar';

export function ChallengeProgressBar({ challenge: { title, target, progress } }) {
  return (
    <ProgressBar
      label={title}
      fraction={progress.completedAt ? 1 : progress.value / target}
      color={progress.completedAt ? 'success' : 'accent'}
    />
  );
}
