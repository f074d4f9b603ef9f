import Zap from 'lucide-react-native/icons/zap';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormNumberField } from '../../components/form/FormNumberField';
import { HeroCard } from '../../components/HeroCard';
import { Row } from '../../components/Row';
import { Statistic } from '../../components/Statistic';
import { Text } from '../../components/Text';
import { useBattles } from '../../data/battles/useBattles';
import { useFormatters } from '../../i18n/useFormatters';
import { createStakeSchema } from './battleForm';

export function StakeFields({ control, balance }) {
  const { t } = useTranslation('battles');
  const { formatPoints } = useFormatters();
  const stakeText = useWatch({ control, name: 'stake' });
  const { prizeMultiplier } = useBattles('pending').firstPage ?? {};

  const { data: stake = 0 } = createStakeSchema(balance).safeParse(stakeText);

  return (
    <>
      <FormNumberField
        control={control}
        name="stake"
        label={t('terms.stake')}
        icon={Zap}
        suffix={t('new.stakeLimit', { balance: formatPoints(balance) })}
        isInteger
        selectTextOnFocus
      />
      <HeroCard isCompact>
        <Row justify="space-between">
          {prizeMultiplier > 0 && (
            <Statistic
              label={t('detail.headlines.open')}
              value={formatPoints(prizeMultiplier * stake)}
              color="points"
            />
          )}
          <Statistic
            label={t('new.remainingBalance')}
            value={formatPoints(balance - stake)}
            align="right"
          />
        </Row>
        <Text variant="secondary">{t('new.stakeHint')}</Text>
      </HeroCard>
    </>
  );
}
