import { TextInput } from 'react-native';
import { revealFocusedInput } from './revealFocusedInput';

/** Returns the scroll offsets requested of a viewport from y = 100 to 400, scrolled by 10. */
function listScrollOffsets(inputRect, { containsInput = true } = {}) {
  const scrollTo = jest.fn();
  jest
    .spyOn(TextInput.State, 'currentlyFocusedInput')
    .mockReturnValue({ getBoundingClientRect: () => inputRect });
  revealFocusedInput({
    scrollTop: 10,
    scrollTo,
    contains: () => containsInput,
    getBoundingClientRect: () => ({ top: 100, bottom: 400 }),
  });
  return scrollTo.mock.calls.map(([{ y }]) => y);
}

it('scrolls a covered input and its hint into view', () => {
  expect(listScrollOffsets({ top: 450, bottom: 500 })).toEqual([146]);
});

it('keeps the top edge of a tall input visible', () => {
  expect(listScrollOffsets({ top: 200, bottom: 600 })).toEqual([110]);
});

it('does not scroll for a visible input', () => {
  expect(listScrollOffsets({ top: 200, bottom: 250 })).toEqual([]);
});

it('does not scroll for an input outside the scroll view', () => {
  expect(listScrollOffsets({ top: 450, bottom: 500 }, { containsInput: false })).toEqual([]);
});
