import { Circle, Path } from 'react-native-svg';
import { Cloud } from '../../covers/shapes/Cloud';
import { Conifers } from '../../covers/shapes/Conifers';
import { Cyclist } from '../../covers/shapes/Cyclist';
import { Sky } from '../../covers/shapes/Sky';

/** A rider on a road that winds toward the horizon. */
export function OpenRoadScene() {
  return (
    <>
      <Sky colors={['#58A6E8', '#C6E6F4', '#FFF3CE', '#FFF3CE']} />
      <Circle cx={236} cy={84} r={24} fill="#FFFBE6" />
      <Cloud x={48} y={52} width={62} opacity={0.85} />
      <Cloud x={300} y={44} width={50} opacity={0.85} />
      <Path d="M0 130V104l72-36 66 42 34-12 50 22 90-42 78 40v12z" fill="#8FB0CF" />
      <Path d="M0 220V122q100-16 195-2t195-4v104z" fill="#B3D57C" />
      <Path d="M0 220v-60q110-30 210-8t180-6v74z" fill="#69B062" />
      <Path
        d="M206 121c-50 12 34 20-4 36s-90 26-104 63h140c-24-26 30-38 22-62s-76-26-48-37z"
        fill="#FFF4D6"
      />
      <Path d="M0 220v-38q50 2 78 38zM390 220v-42q-70 4-110 42z" fill="#235C44" />
      <Conifers
        trees={[
          { x: 24, y: 196, height: 58 },
          { x: 338, y: 200, height: 44 },
          { x: 366, y: 192, height: 62 },
        ]}
        color="#235C44"
      />
      <Cyclist x={184} y={202} angleDegrees={-6} scale={1.25} color="#1B3350" />
    </>
  );
}
