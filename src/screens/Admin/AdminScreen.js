import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Flag from 'lucide-react-native/icons/flag';
import Route from 'lucide-react-native/icons/route';
import Trophy from 'lucide-react-native/icons/trophy';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { Column } from '../../components/Column';
import { HexagonBadge } from '../../components/HexagonBadge';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { StackScreen } from '../../components/screen/StackScreen';
import { EmptyState } from '../../components/states/EmptyState';
import { StatusPill } from '../../components/StatusPill';
import { Text } from '../../components/Text';
import { useOpenReportCount } from '../../data/moderation/useOpenReportCount';

const SECTIONS = [
  { key: 'reports', screenName: 'AdminReports', icon: Flag, tone: 'danger' },
  { key: 'routes', screenName: 'AdminRoutes', icon: Route, tone: 'accent' },
  { key: 'challenges', screenName: 'AdminChallenges', icon: Trophy, tone: 'points' },
];

export function AdminScreen({ navigation }) {
  const { t } = useTranslation('account');
  const openReportCount = useOpenReportCount();

  return (
    <StackScreen title={t('admin.title')}>
      <EmptyState
        variant="hero"
        illustration="shield"
        title={t('admin.headline')}
        message={t('admin.message')}
      />
      {SECTIONS.map(({ key, screenName, icon, tone }) => (
        <Card key={key} onPress={() => navigation.navigate(screenName)}>
          <Row gap="md">
            <HexagonBadge icon={icon} tone={tone} />
            <Column gap="xs" align="flex-start" isFlexible>
              <Text variant="cardTitle">{t(`admin.${key}.title`)}</Text>
              {key === 'reports' && openReportCount > 0 ? (
                <StatusPill
                  tone="warning"
                  label={t('admin.openReports', { count: openReportCount })}
                />
              ) : (
                <Text variant="secondary">{t(`admin.${key}.description`)}</Text>
              )}
            </Column>
            <Icon icon={ChevronRight} size={18} color="textSecondary" />
          </Row>
        </Card>
      ))}
    </StackScreen>
  );
}
