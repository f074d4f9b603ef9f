import { Path } from 'react-native-svg';
import { Cyclist } from '../shapes/Cyclist';
import { Ripples } from '../shapes/Ripples';
import { Sky } from '../shapes/Sky';
import { Stroke } from '../shapes/Stroke';

/** Onnaiwa rock on the Amaharashi Coast, with the Tateyama range across the bay. */
export function ToyamaBayScene() {
  return (
    <>
      <Sky colors={['#5C8FD0', '#C4DDF2', '#FDE9E4', '#FDE9E4']} />
      <Path
        d="M0 140V84l30-16 22 10 34-26 24 14 26-18 20 10 36-30 24 24 20-8 28 20 30-18 32 22 26-8 38 22v58z"
        fill="#FFFFFF"
      />
      <Path
        d="M86 52l24 14 10 30-22-14zM192 28l24 24 8 40-20-20zM236 44l28 20 4 28-20-16zM294 46l32 22 4 26-26-18zM136 48l20 10 6 32-16-14zM30 68l22 10 4 20-16-10zM352 60l38 22v18l-26-14z"
        fill="#B4C8EA"
      />
      <Path
        d="M0 146v-40l24-10 20 12 30-16 26 16 28-12 30 12 30-16 32 16 30-12 28 12 32-14 30 14 26-10 24 8v40z"
        fill="#7F9DD1"
      />
      <Path d="M0 126h390v20H0z" fill="#A9C1E4" opacity={0.6} />
      <Path d="M0 144h390V220H0z" fill="#1E5C8F" />
      <Path
        d="M146 182l10-22 10-4 6-22 16-10 22 4 10 20 12 8 10 26zM116 182l8-10 10 10zM252 182l6-12 12 4 4 8z"
        fill="#4A4351"
      />
      <Path d="M198 126l12 2 10 20 12 8 10 26h-36l4-26z" fill="#332F40" />
      <Stroke
        d="M190 126q-4-12 2-24M204 128q8-6 10-16M180 130q-6-4-8-12"
        color="#332F40"
        width={2.4}
      />
      <Path
        d="M174 104q4-10 14-9 8-7 16 1 8 1 9 8zM202 116q4-9 12-8 12-2 16 8zM156 121q4-9 14-9 12-1 15 9z"
        fill="#154A3C"
      />
      <Ripples d="M108 184h172M30 160h44M310 164h48M168 194h56" color="#FFFFFF" />
      <Path d="M0 220v-20q110 0 200 12t190 0v8z" fill="#122A40" />
      <Cyclist x={54} y={201} angleDegrees={2} color="#FDE9E4" />
      <Cyclist x={88} y={203} angleDegrees={3} color="#FDE9E4" />
    </>
  );
}
