/** An AdminChallenge has its texts in both languages. This selects `title` and `routeName`. */
export function localizeAdminChallenge(challenge, language) {
  const japaneseTexts = language === 'ja' && {
    title: challenge.titleJa || challenge.title,
    routeName: challenge.routeNameJa || challenge.routeName,
  };
  return { ...challenge, ...japaneseTexts };
}
