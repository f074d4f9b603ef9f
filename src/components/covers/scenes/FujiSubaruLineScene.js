import { Path } from 'react-native-svg';
import { Cloud } from '../shapes/Cloud';
import { Conifers } from '../shapes/Conifers';
import { Cyclist } from '../shapes/Cyclist';
import { Sky } from '../shapes/Sky';

/** The road to the Fifth Station, under a red Fuji and above a sea of clouds. */
export function FujiSubaruLineScene() {
  return (
    <>
      <Sky colors={['#16266B', '#4A62B8', '#F7B99A', '#F7B99A']} />
      <Cloud x={22} y={56} width={64} opacity={0.25} />
      <Cloud x={300} y={44} width={58} opacity={0.25} />
      <Path d="M0 170Q120 122 176 26l10 3 9-4 9 4 10-3Q270 122 390 170z" fill="#D4502F" />
      <Path d="M204 29l10-3Q270 122 390 170H262q-38-60-58-141z" fill="#A63A2C" />
      <Path
        d="M176 26l10 3 9-4 9 4 10-3 20 31-15-13 2 22-13-22-6 26-7-26-11 22 1-23-17 18 4-16-14 11z"
        fill="#FFF1E4"
      />
      <Path
        d="M0 180v-42q10-14 24-6 14-16 30-2 18-8 26 8 20-4 24 12h182q6-16 24-12 8-16 26-8 16-14 30 2 14-8 24 6v42z"
        fill="#FFE3D2"
      />
      <Path d="M0 220v-34q110-16 160-48 35-18 70 0 50 32 160 48v34z" fill="#27504E" />
      <Path
        d="M96 220c40-26 150-30 140-44-6-8-76-6-72-20 3-10 46-10 44-16-1-4-10-7-14-11 10 3 22 6 22 12-1 10-38 11-38 16 0 6 78 2 82 20 3 20-66 24-92 43z"
        fill="#F5D9BE"
      />
      <Conifers
        trees={[
          { x: 20, y: 220, height: 66 },
          { x: 52, y: 220, height: 46 },
          { x: 78, y: 220, height: 28 },
          { x: 310, y: 220, height: 30 },
          { x: 338, y: 220, height: 50 },
          { x: 372, y: 220, height: 70 },
        ]}
        color="#102B33"
      />
      <Conifers
        trees={[
          { x: 130, y: 180, height: 22 },
          { x: 112, y: 188, height: 18 },
          { x: 276, y: 186, height: 20 },
        ]}
        color="#1A3B40"
      />
      <Cyclist x={160} y={211} angleDegrees={-16} color="#E0402A" />
      <Cyclist x={194} y={201} angleDegrees={-16} color="#102B33" />
    </>
  );
}
