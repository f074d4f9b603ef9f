/** The screen that shows each type of subject, and the parameter that takes the subject's id. */
const SUBJECT_SCREENS = [
  { subjectType: 'ride', name: 'RideDetail', idParam: 'rideId' },
  { subjectType: 'chat', name: 'RideChat', idParam: 'rideId' },
  { subjectType: 'friendship', name: 'Friends' },
  { subjectType: 'rider', name: 'Rider', idParam: 'userId' },
  { subjectType: 'challenge', name: 'ChallengeDetail', idParam: 'challengeId' },
  { subjectType: 'battle', name: 'BattleDetail', idParam: 'battleId' },
];

const SUBJECT_TYPE_BY_COMPETE_SECTION = { challenges: 'challenge', battles: 'battle' };

/** An unknown `subjectType`, from a newer server, opens the inbox. */
export function getSubjectRoute({ subjectType, subjectId }) {
  const { name = 'Inbox', idParam } =
    SUBJECT_SCREENS.find(screen => screen.subjectType === subjectType) ?? {};
  return { name, params: idParam && { [idParam]: subjectId } };
}

/** Returns null unless `route` shows a subject. A list shows every subject of its type. */
export function getRouteSubject(route) {
  if (route?.name === 'Compete') {
    const subjectType = SUBJECT_TYPE_BY_COMPETE_SECTION[route.params?.section ?? 'challenges'];
    return subjectType ? { subjectType } : null;
  }
  const { subjectType, idParam } = SUBJECT_SCREENS.find(({ name }) => name === route?.name) ?? {};
  return subjectType ? { subjectType, subjectId: idParam && route.params[idParam] } : null;
}
