import { act } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { buildActivity } from '../../../test/factories/activities';
import { renderScreen } from '../../../test/renderScreen';
import { SwipeableActivityCard } from './SwipeableActivityCard';

const ACTIVITY = buildActivity();

/** Resolves to the card's `onDelete` mock. */
async function swipeCard({ translationX, endState = State.END }) {
  const onDelete = jest.fn();
  await renderScreen(function CardScreen() {
    return <SwipeableActivityCard activity={ACTIVITY} onDelete={onDelete} />;
  });
  act(() =>
    fireGestureHandler(getByGestureTestId('activity-swipe'), [
      { state: State.ACTIVE, translationX },
      { state: endState, translationX },
    ]),
  );
  return onDelete;
}

it('asks for deletion after a swipe of 60 points to the left', async () => {
  expect(await swipeCard({ translationX: -60 })).toHaveBeenCalledWith(ACTIVITY);
});

it('ignores a swipe of 30 points', async () => {
  expect(await swipeCard({ translationX: -30 })).not.toHaveBeenCalled();
});

it('ignores a swipe that the system cancels', async () => {
  expect(await swipeCard({ translationX: -60, endState: State.CANCELLED })).not.toHaveBeenCalled();
});
