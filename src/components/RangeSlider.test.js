import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import '../i18n/i18n';
import { RangeSlider } from './RangeSlider';

/** The track is 200 points long, so each unit is 10 points. */
function renderSlider(values) {
  const onChange = jest.fn();
  render(
    <RangeSlider
      label="Pace"
      min={15}
      max={35}
      values={values}
      formatValue={String}
      onChange={onChange}
    />,
    { wrapper: GestureHandlerRootView },
  );
  fireThumbEvent('Pace, minimum', 'layout', { layout: { width: 228, height: 44 } });
  return onChange;
}

function fireThumbEvent(label, eventName, nativeEvent) {
  fireEvent(screen.getByLabelText(label), eventName, { nativeEvent });
}

function dragThumb(label, translationX) {
  const events = [{ translationX: 0 }, { translationX: 0 }, { translationX }, { translationX }];
  act(() => fireGestureHandler(getByGestureTestId(label), events));
}

it('snaps a drag to the nearest whole number', () => {
  const onChange = renderSlider([22, 26]);

  dragThumb('Pace, maximum', 27);

  expect(onChange).toHaveBeenCalledWith([22, 29]);
});

it('stops the lower thumb one step below the upper', () => {
  const onChange = renderSlider([22, 26]);

  dragThumb('Pace, minimum', 150);

  expect(onChange).toHaveBeenCalledWith([25, 26]);
});

it("moves one step for a screen reader's decrement action", () => {
  const onChange = renderSlider([22, 26]);

  fireThumbEvent('Pace, minimum', 'accessibilityAction', { actionName: 'decrement' });

  expect(onChange).toHaveBeenCalledWith([21, 26]);
});
