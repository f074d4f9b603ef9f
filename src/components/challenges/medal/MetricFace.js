import { Text } from 'react-native-svg';
import { fonts } from '../../../theme/typography';
import { useChallengeFormatters } from '../useChallengeFormatters';
import { METRIC_ART } from './metricArt';

const MAX_FONT_SIZE = 28;
// The font size times the character count, at which a value spans the face.
const MAX_TEXT_SPAN = 104;

/** The target of a sprint or a rally, over the art of its metric. */
export function MetricFace({ challenge, palette }) {
  const { value, unit } = useChallengeFormatters().formatMedalTarget(challenge);

  const Art = METRIC_ART[challenge.metric];
  const fontSize = Math.min(MAX_FONT_SIZE, MAX_TEXT_SPAN / value.length);
  const textProps = { textAnchor: 'middle', fill: palette.text };

  return (
    <>
      <Art palette={palette} target={challenge.target} />
      <Text {...textProps} {...fonts.extraBold} y={0} fontSize={fontSize} letterSpacing={-0.6}>
        {value}
      </Text>
      <Text {...textProps} {...fonts.bold} y={13} fontSize={10}>
        {unit}
      </Text>
    </>
  );
}
