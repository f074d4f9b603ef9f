import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../components/Chip';
import { Column } from '../../components/Column';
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
      <Column isFlexible>
        <SegmentedControl
          options={scopeOptions}
          value={filters.scope}
          onChange={scope => onChange({ ...filters, scope })}
        />
      </Column>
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
