import { useState } from 'react';

/** Measures the view that is given `onLayout`. Both dimensions are 0 before the first layout. */
export function useLayoutSize() {
  const [{ width, height }, setLayout] = useState({ width: 0, height: 0 });

  function onLayout(event) {
    setLayout(event.nativeEvent.layout);
  }

  return { width, height, onLayout };
}
