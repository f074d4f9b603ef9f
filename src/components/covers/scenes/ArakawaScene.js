import { Path } from 'react-native-svg';
import { Cloud } from '../shapes/Cloud';
import { Cyclist } from '../shapes/Cyclist';
import { Ripples } from '../shapes/Ripples';
import { Sky } from '../shapes/Sky';
import { Stroke } from '../shapes/Stroke';

/** The red Iwabuchi Sluice Gate, with Tokyo Skytree downstream. */
export function ArakawaScene() {
  return (
    <>
      <Sky colors={['#5DB4EC', '#BFE6F7', '#FFF8DC', '#FFF8DC']} />
      <Cloud x={28} y={52} width={62} opacity={0.8} />
      <Cloud x={226} y={34} width={52} opacity={0.6} />
      <Path
        d="M0 146v-20h14v-10h12v16h12v-22h14v26h14v-12h12v22zM296 146v-18h12v-8h12v16h12l5-52-3-3v-5h4l1-14-2-2v-3h3l1-24 1 24h3v3l-2 2 1 14h4v5l-3 3 5 52h8v-20h14v10h18v20z"
        fill="#A3C6DD"
      />
      <Path d="M0 152v-12q100-6 195 0t195-2v14z" fill="#8CC46B" />
      <Path d="M0 150h390V220H0z" fill="#4FA3C7" />
      <Path d="M116 84h158v34H116z" fill="#E0402A" />
      <Stroke d="M118 95h154M118 106h154" color="#B22A1C" width={1.5} />
      <Path
        d="M111 78h8v84h-8zM143 78h8v84h-8zM175 78h8v84h-8zM207 78h8v84h-8zM239 78h8v84h-8zM271 78h8v84h-8z"
        fill="#8D8778"
      />
      <Path
        d="M98 130h194v7H98zM109 137h12v27h-12zM141 137h12v27h-12zM173 137h12v27h-12zM205 137h12v27h-12zM237 137h12v27h-12zM269 137h12v27h-12z"
        fill="#B5AC98"
      />
      <Path
        d="M106 72h178v9H106zM111 80h8v40h-8zM143 80h8v40h-8zM175 80h8v40h-8zM207 80h8v40h-8zM239 80h8v40h-8zM271 80h8v40h-8zM124 64h14v9h-14zM156 64h14v9h-14zM188 64h14v9h-14zM220 64h14v9h-14zM252 64h14v9h-14z"
        fill="#B22A1C"
      />
      <Ripples d="M124 169h14M156 169h14M188 169h14M220 169h14M252 169h14" color="#E0402A" />
      <Ripples d="M26 164h44M318 170h44" color="#FFFFFF" />
      <Path d="M0 220v-34q90 16 195 18t195-12v28z" fill="#2F7A45" />
      <Stroke
        d="M14 198h.1M30 208h.1M48 202h.1M68 212h.1M88 207h.1M306 210h.1M326 205h.1M344 213h.1M362 202h.1M378 210h.1"
        color="#FFDD4A"
        width={4}
      />
      <Cyclist x={176} y={204} color="#12402B" />
      <Cyclist x={210} y={205} color="#12402B" />
    </>
  );
}
