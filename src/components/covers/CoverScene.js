import { COVER_SCENES } from './coverScenes';

/** The SVG content of the illustration `cover`, in a 390 by 220 box. */
export function CoverScene({ cover }) {
  // A newer server can name a cover that this release lacks.
  const Scene = COVER_SCENES[cover] ?? COVER_SCENES.coast;
  return <Scene />;
}
