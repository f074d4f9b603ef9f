import { CoverScene } from './CoverScene';
import { SceneFrame } from './SceneFrame';

/** Fills the box that `style` defines with a centered crop of the illustration `cover`. */
export function RouteCover({ cover, style }) {
  return (
    <SceneFrame testID={`cover-${cover}`} style={style}>
      <CoverScene cover={cover} />
    </SceneFrame>
  );
}
