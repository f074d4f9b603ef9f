import { useState } from 'react';
import { useRoutePreview } from './useRoutePreview';

/**
 * The state of a RouteEditor. Each mode keeps its own source, so switching modes loses nothing.
 *
 * A source is the API's RouteSource, and may also have the `name` of its file, and the
 * `elevationGainM` and `isClimbingCorrected` of a NewRoute.
 */
export function useRouteEditor({ initialMode = 'draw', initialSources = {} } = {}) {
  const [mode, setMode] = useState(initialMode);
  const [sources, setSources] = useState(initialSources);
  const source = sources[mode] ?? null;
  const preview = useRoutePreview(source);

  function setSource(nextSource) {
    setSources(current => ({ ...current, [mode]: nextSource }));
  }

  return { mode, setMode, sources, source, setSource, preview };
}
