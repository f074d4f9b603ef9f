import { TextInput } from 'react-native';

// Room for the hint or error beneath a field.
const BOTTOM_MARGIN = 36;

/** Scrolls the focused input's bottom edge into view, as far as its top edge stays visible. */
export function revealFocusedInput(scrollView) {
  const input = TextInput.State.currentlyFocusedInput();
  if (!input || !scrollView.contains(input)) {
    return;
  }
  const inputRect = input.getBoundingClientRect();
  const viewportRect = scrollView.getBoundingClientRect();
  const distance = Math.min(
    inputRect.bottom + BOTTOM_MARGIN - viewportRect.bottom,
    inputRect.top - viewportRect.top,
  );
  if (distance > 0) {
    scrollView.scrollTo({ y: scrollView.scrollTop + distance });
  }
}
