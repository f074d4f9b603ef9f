import { Path } from 'react-native-svg';
import { Cyclist } from '../../covers/shapes/Cyclist';
import { Arc, Ticks } from './rings';

const DIAL_DURATION_S = 12 * 3600;

function RoadArt({ palette }) {
  return (
    <>
      <Path d="M-40 24q22-8 44-2t36-8v26h-80z" fill={palette.art} opacity={0.4} />
      <Path d="M-26 40Q-4 21 40 15v7Q20 27 14 40z" fill={palette.art} />
      <Path
        d="M-6 41Q8 24 40 18.5"
        fill="none"
        stroke={palette.text}
        strokeWidth={1.3}
        strokeDasharray={[4.5, 3.5]}
      />
    </>
  );
}

function MountainArt({ palette }) {
  return (
    <>
      <Path d="M-42 26l15-13 18 16h18l18-17 15 14v14h-84z" fill={palette.art} opacity={0.5} />
      <Path d="M-34 38l15-14 7 5 12-11 12 11 7-5 15 14v2h-68z" fill={palette.art} />
      <Path d="M0 18l6 5.5-3.5-.8L0 25l-2.5-2.3-3.5.8z" fill={palette.text} />
    </>
  );
}

/** The sector that an hour hand sweeps in `target` seconds, in its last revolution. */
function ClockArt({ palette, target }) {
  const fraction = (target % DIAL_DURATION_S) / DIAL_DURATION_S || 1;
  return (
    <>
      <Arc radius={20} width={40} fraction={fraction} color={palette.art} opacity={0.85} />
      <Ticks
        radius={36}
        width={3.5}
        count={12}
        dutyCycle={0.06}
        color={palette.text}
        opacity={0.7}
      />
    </>
  );
}

function PelotonArt({ palette }) {
  return (
    <>
      <Path d="M-40 32h80v8h-80z" fill={palette.art} />
      {[-14.5, 0, 14.5].map(x => (
        <Cyclist key={x} x={x} y={32} scale={0.43} color={palette.text} />
      ))}
    </>
  );
}

export const METRIC_ART = {
  distance: RoadArt,
  elevation: MountainArt,
  time: ClockArt,
  rides: PelotonArt,
};
