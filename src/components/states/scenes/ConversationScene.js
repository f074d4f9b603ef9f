import { Path } from 'react-native-svg';
import { Cloud } from '../../covers/shapes/Cloud';
import { Conifers } from '../../covers/shapes/Conifers';
import { Cyclist } from '../../covers/shapes/Cyclist';
import { Sky } from '../../covers/shapes/Sky';
import { Stroke } from '../../covers/shapes/Stroke';

/** Two riders talk as they ride. */
export function ConversationScene() {
  return (
    <>
      <Sky colors={['#6C8CF0', '#BFD0FB', '#F3ECFF']} />
      <Cloud x={20} y={70} width={48} opacity={0.6} />
      <Cloud x={320} y={48} width={48} opacity={0.6} />
      <Path d="M0 220v-74q60-40 130-4t130-2 130-6v86z" fill="#A3B2EA" />
      <Path d="M0 220v-48q100-22 195-4t195-6v58z" fill="#8092DA" />
      <Path d="M0 190h390v30H0z" fill="#222A66" />
      <Conifers
        trees={[
          { x: 28, y: 192, height: 60 },
          { x: 56, y: 192, height: 40 },
          { x: 360, y: 192, height: 56 },
        ]}
        color="#222A66"
      />
      <Path
        d="M122 56h54a16 16 0 0 1 16 16v12a16 16 0 0 1-16 16l-4 16-14-16h-36a16 16 0 0 1-16-16V72a16 16 0 0 1 16-16z"
        fill="#FFFFFF"
      />
      <Stroke d="M124 72h50M124 85h32" color="#8092DA" width={4.5} />
      <Path d="M228 78h40a16 16 0 0 1 0 34h-10l-12 12-2-12h-16a16 16 0 0 1 0-34z" fill="#FFC247" />
      <Stroke d="M234 95h.1M248 95h.1M262 95h.1" color="#222A66" width={6.5} />
      <Cyclist x={158} y={189} scale={1.8} color="#222A66" />
      <Cyclist x={228} y={189} scale={1.8} color="#222A66" />
    </>
  );
}
