import { Circle, Path } from 'react-native-svg';
import { Ripples } from '../shapes/Ripples';
import { Sky } from '../shapes/Sky';

/** Sakurajima and its ferry. */
export function SakurajimaLoopScene() {
  return (
    <>
      <Sky colors={['#1F7F9E', '#8FD6CF', '#FFE3A6', '#FFE3A6']} />
      <Circle cx={222} cy={66} r={10} fill="#FFF6E6" />
      <Circle cx={236} cy={52} r={15} fill="#FFF6E6" />
      <Circle cx={260} cy={42} r={20} fill="#FFF6E6" />
      <Circle cx={290} cy={38} r={22} fill="#FFF6E6" />
      <Circle cx={318} cy={42} r={16} fill="#FFF6E6" />
      <Path d="M24 160q84-24 126-78l20-6 16 6 18-6 22 2q44 56 146 82z" fill="#8A4F63" />
      <Path
        d="M204 76l22 2q44 56 146 82H226l6-30-18-18zM170 76l-6 34-22 26 30-18z"
        fill="#663A58"
      />
      <Path d="M10 162q90-24 180-14t196 14z" fill="#2C6B5B" />
      <Path d="M0 160h390V220H0z" fill="#12708F" />
      <Ripples d="M56 177h48M216 201h68M311 179h38M106 205h28" color="#BFF0EA" />
      <Path d="M160 186h62l-8 11h-48zM172 176h34v10h-34z" fill="#FFFFFF" />
      <Path d="M184 169h7v8h-7z" fill="#E0402A" />
    </>
  );
}
