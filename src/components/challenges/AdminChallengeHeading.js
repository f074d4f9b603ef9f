import { useTranslation } from 'react-i18next';
import { ChallengeHeading } from './ChallengeHeading';

/** An AdminChallenge has its texts in both languages. This shows the curator's. */
export function AdminChallengeHeading({ challenge }) {
  const { i18n } = useTranslation();

  const japaneseTexts = i18n.language === 'ja' && {
    title: challenge.titleJa || challenge.title,
    routeName: challenge.routeNameJa || challenge.routeName,
  };

  return <ChallengeHeading challenge={{ ...challenge, ...japaneseTexts }} />;
}
