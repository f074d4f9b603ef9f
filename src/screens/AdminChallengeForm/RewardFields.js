import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { DetailRow } from '../../components/DetailRow';
import { FormNumberField } from '../../components/form/FormNumberField';
import { parseTypedNumber } from '../../i18n/parseTypedNumber';
import { useFormatters } from '../../i18n/useFormatters';

/** The base points and the reward that they give. `children` show or set the difficulty. */
export function RewardFields({ control, difficulty, children }) {
  const { t } = useTranslation('challenges');
  const { formatPoints } = useFormatters();
  const basePointsText = useWatch({ control, name: 'basePoints' });

  const { value: basePoints } = parseTypedNumber(basePointsText, { expectsInteger: true });
  const points = basePoints * difficulty;

  return (
    <>
      <FormNumberField control={control} name="basePoints" label={t('form.basePoints')} isInteger />
      <Card>
        {children}
        {points > 0 && (
          <DetailRow
            label={t('reward')}
            value={t('rewardFormula', { basePoints, difficulty, points: formatPoints(points) })}
          />
        )}
      </Card>
    </>
  );
}
