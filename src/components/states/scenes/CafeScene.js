import { Circle, Path } from 'react-native-svg';
import { Bicycle } from '../../covers/shapes/Bicycle';
import { Cloud } from '../../covers/shapes/Cloud';
import { Ripples } from '../../covers/shapes/Ripples';
import { Sky } from '../../covers/shapes/Sky';
import { Stroke } from '../../covers/shapes/Stroke';

/** Two riders at a cafe table, with their bicycles parked. */
export function CafeScene() {
  return (
    <>
      <Sky colors={['#39B3B0', '#AEE6D8', '#FFF5D6', '#FFF5D6']} />
      <Circle cx={318} cy={58} r={20} fill="#FFFBE6" />
      <Cloud x={36} y={56} width={60} opacity={0.75} />
      <Path d="M0 140v-22q50-30 120 22zM270 140q60-38 120-16v16z" fill="#7DBDB0" />
      <Path d="M0 138h390v60H0z" fill="#5CC4CC" />
      <Ripples d="M24 150h30M330 150h36" color="#FFFFFF" />
      <Path d="M0 220v-48q195-14 390 0v48z" fill="#F8E2B0" />
      <Path d="M0 194h390v26H0z" fill="#17444E" />
      <Stroke d="M195 56v138M172 160h46" color="#17444E" width={4} />
      <Path d="M121 100q14-42 74-44 60 2 74 44z" fill="#EE5F43" />
      <Path d="M169 100q4-34 26-44 22 10 26 44z" fill="#FFF8EA" />
      <Path d="M177 149h9v9h-9zM204 149h9v9h-9z" fill="#FFFFFF" />
      <Stroke d="M148 172h16v21M242 172h-16v21" color="#17444E" width={6} />
      <Stroke d="M138 152v42M138 178h18M252 152v42M252 178h-18" color="#17444E" width={2.5} />
      <Stroke d="M151 146l-3 21" color="#2346E6" width={12} />
      <Stroke d="M153 146l9 10 11-2" color="#2346E6" width={4.5} />
      <Circle cx={153} cy={130} r={7} fill="#17444E" />
      <Stroke d="M239 146l3 21" color="#EE5F43" width={12} />
      <Stroke d="M237 146l-9 10-11-2" color="#EE5F43" width={4.5} />
      <Circle cx={237} cy={130} r={7} fill="#17444E" />
      <Bicycle x={78} y={194} scale={0.78} color="#17444E" frameColor="#2346E6" />
      <Bicycle x={312} y={194} scale={0.78} color="#17444E" frameColor="#EE5F43" />
    </>
  );
}
