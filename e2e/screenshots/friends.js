import { randomUUID } from 'node:crypto';
import { getButton } from '../support/appControls';
import { createClosedChat } from '../support/blocks';
import { createJoinedRide } from '../support/chats';
import { LONGEST_NAME } from '../support/longestTexts';

function findRiderParams(displayName) {
  return async ({ rider }) => {
    const { items } = await rider.get('/v1/riders', { query: displayName });
    return { userId: items[0].userId };
  };
}

const createNewRider = ({ createRider }) => createRider();

function searchByName(name) {
  return async ({ page, t }) => {
    await page.getByRole('textbox').fill(name);
    await page.getByRole('tab', { name: t('friends:similar.tab') }).waitFor({ state: 'hidden' });
  };
}

function pressMenuButtons(...textKeys) {
  return async ({ page, t }) => {
    for (const textKey of ['friends:rider.menu', ...textKeys]) {
      await getButton(page, t(textKey)).click();
    }
  };
}

async function createClosedChatParams({ backend, rider, createRider }) {
  const organiser = await createRider({ displayName: 'Boris' });
  return createClosedChat(backend, {
    organiser,
    rider,
    text: "Turn up on Saturday and you'll regret it.",
  });
}

const FRIENDS = { screen: 'Friends' };
const FRIEND_PAGE = { screen: 'Rider', params: findRiderParams('Mika Sato') };

export const scenarios = [
  { ...FRIENDS, name: 'list' },
  { ...FRIENDS, name: 'list-empty', login: createNewRider },
  { ...FRIENDS, name: 'list-loading', loading: ['listFriends', 'listFriendRequests'] },
  { ...FRIENDS, name: 'list-error', failing: ['listFriends', 'listFriendRequests'] },
  { ...FRIENDS, name: 'list-offline', isOffline: true },
  {
    ...FRIENDS,
    name: 'requests-sent',
    params: { section: 'requests' },
    steps: ({ page, t }) =>
      page.getByText(t('friends:requests.sent.label'), { exact: true }).click(),
  },
  {
    ...FRIENDS,
    name: 'requests-received',
    login: createNewRider,
    async params({ rider, createRider }) {
      const requester = await createRider({ displayName: LONGEST_NAME });
      await requester.post('/v1/friendships', { addresseeId: rider.id });
      return { section: 'requests' };
    },
  },
  { ...FRIENDS, name: 'requests-empty', params: { section: 'requests' }, login: createNewRider },
  { ...FRIENDS, name: 'similar', params: { section: 'similar' } },
  { ...FRIENDS, name: 'similar-empty', params: { section: 'similar' }, login: createNewRider },
  {
    name: 'similar-on-home',
    steps: ({ page, t }) => page.getByText(t('friends:similar.title')).scrollIntoViewIfNeeded(),
  },
  { ...FRIENDS, name: 'search', steps: searchByName('da') },
  { ...FRIENDS, name: 'search-empty', steps: searchByName('Zebedee') },
  { ...FRIEND_PAGE, name: 'rider-friend', isFullHeight: true },
  { ...FRIEND_PAGE, name: 'rider-loading', loading: ['getRider'] },
  { name: 'rider-leader', screen: 'Rider', params: findRiderParams('Kenji Mori') },
  { ...FRIEND_PAGE, name: 'rider-menu', steps: pressMenuButtons() },
  { ...FRIEND_PAGE, name: 'rider-remove', steps: pressMenuButtons('friends:remove.action') },
  { ...FRIEND_PAGE, name: 'rider-block', steps: pressMenuButtons('friends:block.action') },
  {
    ...FRIEND_PAGE,
    name: 'rider-block-report',
    steps: pressMenuButtons('friends:block.action', 'friends:block.alsoReport'),
  },
  {
    ...FRIEND_PAGE,
    name: 'rider-report',
    steps: pressMenuButtons('moderation:report.title.rider'),
  },
  { name: 'rider-request', screen: 'Rider', params: findRiderParams('Lucas Meyer') },
  {
    name: 'rider-non-friend',
    screen: 'Rider',
    async params({ createRider }) {
      const nonFriend = await createRider({ displayName: LONGEST_NAME });
      return { userId: nonFriend.id };
    },
  },
  {
    name: 'rider-declined',
    screen: 'Rider',
    login: createNewRider,
    async params({ rider, createRider }) {
      const addressee = await createRider({ displayName: 'Ken Mori' });
      const { id } = await rider.post('/v1/friendships', { addresseeId: addressee.id });
      await addressee.post(`/v1/friendships/${id}/decline`);
      return { userId: addressee.id };
    },
  },
  { name: 'rider-unavailable', screen: 'Rider', params: { userId: randomUUID() } },
  {
    name: 'rider-own',
    screen: 'Rider',
    login: 'us',
    params: ({ rider }) => ({ userId: rider.id }),
  },
  {
    name: 'blocked',
    screen: 'BlockedRiders',
    async login({ createRider }) {
      const rider = await createRider();
      for (const displayName of ['Ken Mori', LONGEST_NAME]) {
        const blockedRider = await createRider({ displayName });
        await rider.put(`/v1/blocked-riders/${blockedRider.id}`);
      }
      return rider;
    },
  },
  {
    name: 'closed-chat',
    screen: 'RideChat',
    login: createNewRider,
    params: createClosedChatParams,
  },
  {
    name: 'closed-chat-entry',
    screen: 'MyRides',
    login: createNewRider,
    async params(fixtures) {
      await createClosedChatParams(fixtures);
      return { section: 'past' };
    },
  },
  {
    name: 'hidden-participant',
    screen: 'RideParticipants',
    login: createNewRider,
    async params({ rider, createRider }) {
      const [organiser, blockedRider] = [await createRider(), await createRider()];
      await rider.put(`/v1/blocked-riders/${blockedRider.id}`);
      return createJoinedRide(organiser, [rider, blockedRider]);
    },
  },
  {
    name: 'deleted-organiser',
    screen: 'RideDetail',
    login: createNewRider,
    async params({ rider, createRider }) {
      const organiser = await createRider();
      const params = await createJoinedRide(organiser, [rider]);
      await organiser.delete('/v1/me');
      return params;
    },
    isFullHeight: true,
  },
  { name: 'blocked-empty', screen: 'BlockedRiders', login: createNewRider },
];
