import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { Column } from '../../../components/Column';
import { HeroCard } from '../../../components/HeroCard';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { useFormatters } from '../../../i18n/useFormatters';
import { useIsCompactWidth } from '../../../theme/useIsCompactWidth';

function getStateName({ audience, isUnavailable }) {
  if (isUnavailable) {
    return 'unavailable';
  }
  if (!audience) {
    return 'loading';
  }
  return audience.matchCount === null ? 'few' : 'matches';
}

/** The estimated number of nearby riders who match the planned ride. */
export function AudienceCard({ audience, isUnavailable, visibility }) {
  const { t } = useTranslation('wizard');
  const { formatNumber } = useFormatters();
  const countVariant = useIsCompactWidth() ? 'statisticSmall' : 'statisticLarge';

  const stateName = getStateName({ audience, isUnavailable });

  return (
    <HeroCard isCompact>
      <Row accessible aria-live="polite" gap="md">
        {stateName === 'matches' ? (
          <Text variant={countVariant}>
            {t('audience.count', { value: formatNumber(audience.matchCount) })}
          </Text>
        ) : (
          <Icon icon={Users} size={28} />
        )}
        <Column gap="none" isFlexible>
          <Text variant="secondary" color="text" weight="medium">
            {t(`audience.${stateName}.title`)}
          </Text>
          <Text variant="secondary">
            {t(`audience.${stateName}.message`, { context: visibility })}
          </Text>
        </Column>
      </Row>
    </HeroCard>
  );
}
