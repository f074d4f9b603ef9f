import { G, Path } from 'react-native-svg';
import { Cyclist } from '../shapes/Cyclist';
import { Ripples } from '../shapes/Ripples';
import { Sky } from '../shapes/Sky';
import { Stroke } from '../shapes/Stroke';

/** The Haneda torii at the mouth of the Tama River, under a departing airliner. */
export function TamagawaScene() {
  return (
    <>
      <Sky colors={['#141B4D', '#35509E', '#7FC0C9', '#FBE3A1', '#FBE3A1']} />
      <Stroke
        d="M30 24h.1M74 48h.1M118 18h.1M330 22h.1M362 56h.1M160 36h.1"
        color="#FFFFFF"
        width={2}
        opacity={0.8}
      />
      <G transform="translate(246 46) rotate(-16)">
        <Path
          d="M-40-3l-8-15h7l13 13h56q12 1 15 6-3 4-15 4h-52q-12-2-16-8zM6 2l-24 20h-8l14-20zM4-4l-16-11h-6l8 11z"
          fill="#FFFFFF"
        />
      </G>
      <Stroke d="M110 86l84-25" color="#FFFFFF" width={1.6} opacity={0.4} />
      <Path
        d="M0 164v-14h20v-10h14v12h24v-8h18v20zM270 164v-12h44l3-42-6-6v-8h20v8l-6 6 3 42h26v-6h36v18z"
        fill="#456A94"
      />
      <Stroke d="M314 100h14" color="#FFE9A8" width={2.4} />
      <Path d="M0 163h390V220H0z" fill="#2C5A8C" />
      <Ripples d="M22 174h44M304 174h36M330 184h40" color="#FBE3A1" />
      <Path d="M0 220v-22q90-10 195-10t195 12v20z" fill="#121A3D" />
      <Stroke d="M165 108l-4 80M225 108l4 80" color="#F04A30" width={8} />
      <Stroke d="M148 126h94M195 110v16" color="#F04A30" width={6} />
      <Stroke d="M142 107q53 7 106 0" color="#F04A30" width={7} />
      <Stroke d="M136 99q59 11 118 0" color="#121A3D" width={5} />
      <Path d="M189 110h12v17h-12z" fill="#FFF3D6" />
      <Cyclist x={94} y={191} angleDegrees={-3} color="#FFF3D6" />
      <Cyclist x={128} y={190} angleDegrees={-2} color="#FFF3D6" />
    </>
  );
}
