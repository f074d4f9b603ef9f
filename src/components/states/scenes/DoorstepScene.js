import { Circle, Path } from 'react-native-svg';
import { Bicycle } from '../../covers/shapes/Bicycle';
import { Cloud } from '../../covers/shapes/Cloud';
import { Sky } from '../../covers/shapes/Sky';
import { Stroke } from '../../covers/shapes/Stroke';

/** A bicycle in front of a house, beside a cherry tree. */
export function DoorstepScene() {
  return (
    <>
      <Sky colors={['#8FC4F2', '#DDEEFA', '#FFF0EC']} />
      <Cloud x={30} y={46} width={56} opacity={0.85} />
      <Path d="M0 220v-84l50-30 80 44 200-10 60-20v100z" fill="#A9C3DC" />
      <Path d="M0 220v-56q195-30 390 0v56z" fill="#86B98A" />
      <Path d="M86 92h190v100H86z" fill="#FFF8EA" />
      <Path d="M86 92h190v12H86z" fill="#E9DAC2" />
      <Path d="M62 96q30-14 48-44h142q18 30 48 44z" fill="#33456E" />
      <Path d="M102 118h38v74h-38z" fill="#C9553C" />
      <Circle cx={133} cy={157} r={2.2} fill="#FFF8EA" />
      <Path d="M226 112h36v26h-36z" fill="#9CCBEE" />
      <Stroke d="M244 112v26M226 125h36" color="#FFF8EA" width={2} />
      <Stroke d="M326 192v-62M326 156l-16-24M326 146l16-20" color="#4A3340" width={6} />
      <Circle cx={302} cy={112} r={26} fill="#F5A3BC" />
      <Circle cx={350} cy={110} r={28} fill="#F5A3BC" />
      <Circle cx={326} cy={90} r={32} fill="#FBC4D4" />
      <Path d="M0 190h390v30H0z" fill="#24344F" />
      <Path d="M22 191q0-26 24-22 12-14 26 0 18 2 16 22z" fill="#3F7F5E" />
      <Bicycle x={200} y={190} scale={0.95} color="#24344F" frameColor="#2346E6" />
    </>
  );
}
