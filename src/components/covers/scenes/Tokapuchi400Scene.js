import { Circle, Path } from 'react-native-svg';
import { Cloud } from '../shapes/Cloud';
import { Conifers } from '../shapes/Conifers';
import { Cyclist } from '../shapes/Cyclist';
import { Sky } from '../shapes/Sky';
import { Stroke } from '../shapes/Stroke';

/** Matsumi Bridge above the forest at Mikuni Pass. */
export function Tokapuchi400Scene() {
  return (
    <>
      <Sky colors={['#E9B949', '#FBE7A8', '#FFF8E0', '#FFF8E0']} />
      <Circle cx={286} cy={48} r={16} fill="#FFFDF2" />
      <Cloud x={34} y={40} width={60} opacity={0.6} />
      <Path
        d="M0 110V84l56-22 40 14 50-28 24 10 28-24 40 34 30-6 50 22 34-12 38 14v24z"
        fill="#8FB0A8"
      />
      <Path d="M198 34l17 15-11-2-5 8-6-8-11 1zM146 48l14 6-10 2-6 5-10-3z" fill="#FFFDF2" />
      <Path d="M0 220V98q90-14 190-2t200-4v128z" fill="#6B9C72" />
      <Path
        d="M0 220V126l5-8 5 8l5-11 5 11l5-7 5 7l5-10 5 10l5-12 5 12l5-8 5 8l5-11 5 11l5-7 5 7l5-10 5 10l5-12 5 12l5-8 5 8l5-11 5 11l5-7 5 7l5-10 5 10l5-12 5 12l5-8 5 8l5-11 5 11l5-7 5 7l5-10 5 10l5-12 5 12l5-8 5 8l5-11 5 11l5-7 5 7l5-10 5 10l5-12 5 12l5-8 5 8l5-11 5 11l5-7 5 7l5-10 5 10l5-12 5 12l5-8 5 8l5-11 5 11l5-7 5 7l5-10 5 10l5-12 5 12l5-8 5 8l5-11 5 11l5-7 5 7l5-10 5 10V220z"
        fill="#4A8459"
      />
      <Path
        d="M0 220V168l7-18 7 18l7-11 7 11l7-16 7 16l7-20 7 20l7-13 7 13l7-18 7 18l7-11 7 11l7-16 7 16l7-20 7 20l7-13 7 13l7-18 7 18l7-11 7 11l7-16 7 16l7-20 7 20l7-13 7 13l7-18 7 18l7-11 7 11l7-16 7 16l7-20 7 20l7-13 7 13l7-18 7 18l7-11 7 11l7-16 7 16l7-20 7 20l7-13 7 13l7-18 7 18l7-11 7 11l7-16 7 16V220z"
        fill="#2F6A4A"
      />
      <Stroke d="M110 148v60M198 152v60M286 146v60" color="#EFE8D2" width={7} />
      <Stroke
        d="M20 119 31 133 42 124 54 137 65 129 76 142 87 132 98 145 110 135 121 147 132 138 143 149 154 139 165 151 176 140 187 151 198 140 209 151 220 139 231 150 242 138 253 148 264 136 275 146 286 133 296 143 307 130 318 139 329 126 340 134 350 121 361 129 372 115M20 130q180 44 352-4"
        color="#D53B26"
        width={2.2}
      />
      <Stroke d="M0 111l20 5q180 44 352-4l18-5" color="#FFF8E0" width={5} />
      <Path
        d="M0 220V214l10-18 10 18l10-26 10 26l10-33 10 33l10-22 10 22l10-29 10 29l10-18 10 18l10-26 10 26l10-33 10 33l10-22 10 22l10-29 10 29l10-18 10 18l10-26 10 26l10-33 10 33l10-22 10 22l10-29 10 29l10-18 10 18l10-26 10 26l10-33 10 33l10-22 10 22l10-29 10 29V220z"
        fill="#16402F"
      />
      <Conifers
        trees={[
          { x: 16, y: 220, height: 116 },
          { x: 50, y: 220, height: 70 },
          { x: 342, y: 220, height: 74 },
          { x: 376, y: 220, height: 122 },
        ]}
        color="#0D2C22"
      />
      <Cyclist x={180} y={135} angleDegrees={1} scale={0.7} color="#0D2C22" />
      <Cyclist x={210} y={135} angleDegrees={-1} scale={0.7} color="#0D2C22" />
    </>
  );
}
