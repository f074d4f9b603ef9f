import { AdminChallengeFormScreen } from '../../screens/AdminChallengeForm/AdminChallengeFormScreen';
import { AdminChallengesScreen } from '../../screens/AdminChallenges/AdminChallengesScreen';
import { BadgesScreen } from '../../screens/Badges/BadgesScreen';
import { ChallengeDetailScreen } from '../../screens/ChallengeDetail/ChallengeDetailScreen';

export const challengeScreens = [
  {
    name: 'ChallengeDetail',
    component: ChallengeDetailScreen,
    linkPath: 'challenges/:challengeId',
  },
  { name: 'Badges', component: BadgesScreen },
  { name: 'AdminChallenges', component: AdminChallengesScreen },
  { name: 'AdminChallengeForm', component: AdminChallengeFormScreen },
];
