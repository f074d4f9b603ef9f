import { Circle, Path } from 'react-native-svg';
import { Conifers } from '../../covers/shapes/Conifers';
import { Cyclist } from '../../covers/shapes/Cyclist';
import { Sky } from '../../covers/shapes/Sky';
import { Stroke } from '../../covers/shapes/Stroke';

/** A rider at the mouth of a tunnel, at dusk. */
export function TunnelScene() {
  return (
    <>
      <Sky colors={['#232E6E', '#5C62AE', '#D9A0AE']} />
      <Circle cx={62} cy={52} r={14} fill="#FFF3D0" />
      <Stroke d="M120 30h.1M28 96h.1M318 34h.1M360 70h.1" color="#FFFFFF" width={2.5} />
      <Path d="M0 220v-76l48-30 60 30h190l50-34 42 26v84z" fill="#5A559C" />
      <Path d="M20 196L150 56l28 10 34-34 160 164z" fill="#35377A" />
      <Path d="M212 32l160 164h-88l-48-100z" fill="#2A2B66" />
      <Path d="M140 194v-46a55 55 0 0 1 110 0v46z" fill="#9A94C8" />
      <Path d="M151 194v-46a44 44 0 0 1 88 0v46z" fill="#12132F" />
      <Path d="M184 166v-14a11 11 0 0 1 22 0v14z" fill="#FFE3A0" />
      <Path d="M184 166h22l33 28h-88z" fill="#FFE3A0" opacity={0.3} />
      <Path d="M0 192h390v28H0z" fill="#12132F" />
      <Conifers
        trees={[
          { x: 24, y: 194, height: 54 },
          { x: 336, y: 194, height: 42 },
          { x: 364, y: 194, height: 62 },
        ]}
        color="#12132F"
      />
      <Cyclist x={104} y={191} scale={1.4} color="#FFC247" />
    </>
  );
}
