import { useId } from 'react';
import { Circle, Defs, FeColorMatrix, Filter, G } from 'react-native-svg';
import { CoverScene } from '../../covers/CoverScene';

/** The middle of a route's cover. With a `tintColor`, it is desaturated and tinted. */
export function CoverFace({ cover, tintColor }) {
  const filterId = useId();

  const scene = (
    <G transform="scale(0.364) translate(-195 -110)">
      <CoverScene cover={cover} />
    </G>
  );

  if (!tintColor) {
    return scene;
  }
  return (
    <>
      <Defs>
        <Filter id={filterId}>
          <FeColorMatrix type="saturate" values="0" />
        </Filter>
      </Defs>
      <G filter={`url(#${filterId})`}>
        {/* Extends the filter region to the face. Android miscalculates a transformed child's bounds. */}
        <Circle r={40} fill={tintColor} />
        {scene}
      </G>
      <Circle r={40} fill={tintColor} opacity={0.5} />
    </>
  );
}
