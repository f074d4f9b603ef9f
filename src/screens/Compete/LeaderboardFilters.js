import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Chip } from '../../components/Chip';
import { Row } from '../../components/Row';
import { SegmentedControl } from '../../components/SegmentedControl';
import { OptionSheet } from '../../components/sheets/OptionSheet';

const SCOPES = ['friends', 'all'];
const PERIODS = ['month', 'all'];

export function LeaderboardFilters({ filters, onChange }) {
  const { t } = useTranslation('battles');
  const [isChoosingPeriod, setIsChoosingPeriod] = useState(false);

  const scopeOptions = SCOPES.map(value => ({ value, label: t(`leaderboard.scopes.${value}`) }));
  const periodOptions = PERIODS.map(value => ({ value, label: t(`leaderboard.periods.${value}`) }));

  return (
    <Row>
      <SegmentedControl
        options={scopeOptions}
        value={filters.scope}
        onChange={scope => onChange({ ...filters, scope })}
        style={styles.scopes}
      />
      <Chip
        label={t(`leaderboard.periods.${filters.period}`)}
        hasMenu
        onPress={() => setIsChoosingPeriod(true)}
      />
      <OptionSheet
        isVisible={isChoosingPeriod}
        title={t('terms.period')}
        options={periodOptions}
        value={filters.period}
        onSelect={period => onChange({ ...filters, period })}
        onClose={() => setIsChoosingPeriod(false)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  scopes: { flex: 1 },
});
