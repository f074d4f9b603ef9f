import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Column } from '../../components/Column';
import { roundExpectedTimeS } from '../../components/routes/roundExpectedTimeS';
import { Row } from '../../components/Row';
import { StatusPill } from '../../components/StatusPill';
import { Text } from '../../components/Text';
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

export function RoutePaceCard({ expectedPace }) {
  const { t } = useTranslation('routes');
  const navigation = useNavigation();

  return (
    <Card>
      <Row justify="space-between" style={styles.wrappingRow}>
        <Text variant="overline" role="heading">
          {t('pace.title')}
        </Text>
        {expectedPace?.isRoughEstimate && <StatusPill label={t('pace.rough')} />}
      </Row>
      {expectedPace ? (
        <PaceForecast expectedPace={expectedPace} />
      ) : (
        <>
          <Text color="textSecondary">{t('pace.noActivities')}</Text>
          <Button
            label={t('pace.import')}
            variant="secondary"
            size="small"
            onPress={() => navigation.navigate('Import')}
          />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  wrappingRow: { flexWrap: 'wrap' },
});
