import { useTranslation } from 'react-i18next';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { Field } from '../form/Field';
import { useRangeOptions } from '../RangeChip';
import { Row } from '../Row';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

/** The answer at an index selects the filter range at that index. */
const ANSWER_NAMES = {
  distance: ['short', 'medium', 'long'],
  speed: ['relaxed', 'steady', 'brisk'],
};

/** Asks in everyday words for one of the filter ranges of `quantity`. `value` is its index. */
export function RangeQuestion({ quantity, value, onChange }) {
  const { t } = useTranslation('firstRide');
  const styles = useStyles();
  const rangeOptions = useRangeOptions(quantity);

  const question = t(`${quantity}.question`);

  return (
    <Field label={question}>
      <Row role="radiogroup" aria-label={question} align="stretch">
        {ANSWER_NAMES[quantity].map((name, index) => (
          <Touchable
            key={name}
            role="radio"
            aria-checked={index === value}
            onPress={() => onChange(index)}
            style={[styles.answer, index === value && styles.selectedAnswer]}
          >
            <Text
              variant="label"
              weight="bold"
              align="center"
              color={index === value ? 'onFill' : 'text'}
            >
              {t(`${quantity}.${name}`)}
            </Text>
            <Text
              variant="caption"
              align="center"
              color={index === value ? 'onFill' : 'textSecondary'}
            >
              {rangeOptions[index].label}
            </Text>
          </Touchable>
        ))}
      </Row>
    </Field>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  answer: {
    flex: 1,
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.control,
  },
  selectedAnswer: { backgroundColor: colors.accentFill },
}));
