import { StyleSheet } from 'react-native';
import { radii } from '../../theme/dimensions';
import { SceneFrame } from '../covers/SceneFrame';
import { ILLUSTRATION_SCENES } from './illustrationScenes';

/** `size` is 'small', 'large' or, as the `media` of a HeroCard, 'banner'. */
export function Illustration({ name, size }) {
  const Scene = ILLUSTRATION_SCENES[name];
  return (
    <SceneFrame aria-hidden style={styles[size]}>
      <Scene />
    </SceneFrame>
  );
}

const styles = StyleSheet.create({
  small: { width: 208, height: 112, alignSelf: 'center', borderRadius: radii.card },
  large: { width: 256, height: 144, alignSelf: 'center', borderRadius: radii.sheet },
  banner: { aspectRatio: 2.2 },
});
