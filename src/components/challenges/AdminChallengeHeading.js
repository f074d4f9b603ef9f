import { useTranslation } from 'react-i18next';
import { ChallengeHeading } from './ChallengeHeading';
import { localizeAdminChallenge } from './localizeAdminChallenge';

export function AdminChallengeHeading({ challenge }) {
  const { i18n } = useTranslation();

  return <ChallengeHeading challenge={localizeAdminChallenge(challenge, i18n.language)} />;
}
