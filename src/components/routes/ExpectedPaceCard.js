import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../Button';
import { Card } from '../Card';
import { Column } from '../Column';
import { useNavigationActions } from '../useNavigationActions';
import { roundExpectedTimeS } from './roundExpectedTimeS';
import { Row } from '../Row';
import { StatusPill } from '../StatusPill';
import { Text } from '../Text';
import { useFormatters } from '../../i18n/useFormatters';

function PaceForecast({ expectedPace }) {
  const { t } = useTranslation('routes');
  const { formatDuration, formatPaceBand, formatSpeed } = useFormatters();

  const duration = formatDuration(roundExpectedTimeS(expectedPace));
  const range = formatPaceBand(expectedPace.lowerSpeedKmh, expectedPace.upperSpeedKmh);

  return (
    <Column gap="xs">
      <Row align="baseline" style={styles.wrappingRow}>
        <Text variant="statisticSmall">{formatSpeed(expectedPace.speedKmh)}</Text>
        <Text color="textSecondary">{t('pace.time', { duration })}</Text>
      </Row>
      <Text variant="secondary">{t('pace.range', { range })}</Text>
      {expectedPace.isEased && <Text variant="secondary">{t('pace.eased')}</Text>}
    </Column>
  );
}

/** `status` is shown beside the title. `children` follow the forecast, when there is one. */
export function ExpectedPaceCard({ expectedPace, status, children }) {
  const { t } = useTranslation('routes');
  const { importRides } = useNavigationActions();

  return (
    <Card>
      <Row justify="space-between" style={styles.wrappingRow}>
        <Text variant="overline" role="heading">
          {t('pace.title')}
        </Text>
        <Row style={styles.wrappingRow}>
          {expectedPace?.isRoughEstimate && <StatusPill label={t('pace.rough')} />}
          {status}
        </Row>
      </Row>
      {expectedPace ? (
        <>
          <PaceForecast expectedPace={expectedPace} />
          {children}
        </>
      ) : (
        <>
          <Text color="textSecondary">{t('pace.noActivities')}</Text>
          <Button {...importRides} variant="secondary" size="small" />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  wrappingRow: { flexShrink: 1, flexWrap: 'wrap' },
});
