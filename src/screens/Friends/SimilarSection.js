import { useNavigation } from '@react-navigation/native';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { Column } from '../../components/Column';
import { HeroCard } from '../../components/HeroCard';
import { HexagonBadge } from '../../components/HexagonBadge';
import { Row } from '../../components/Row';
import { EmptyState } from '../../components/states/EmptyState';
import { Text } from '../../components/Text';
import { api } from '../../data/api';
import { usePagedQuery } from '../../data/usePagedQuery';
import { RiderList } from './RiderList';

const SCREENS_BY_EMPTY_REASON = {
  no_activities: 'Import',
  no_area: 'Settings',
  no_matches: 'RideWizard',
};

export function SimilarSection() {
  const { t } = useTranslation('friends');
  const navigation = useNavigation();
  const query = usePagedQuery(api.endpoints.listSimilarRiders);

  const emptyReason = query.firstPage?.emptyReason;

  const header = query.items.length > 0 && (
    <HeroCard isCompact>
      <Row gap="md">
        <HexagonBadge icon={Users} size={44} />
        <Column gap="none" isFlexible>
          <Text variant="cardTitle">{t('similar.title')}</Text>
          <Text variant="secondary">{t('similar.explanation')}</Text>
        </Column>
      </Row>
    </HeroCard>
  );
  const empty = emptyReason && (
    <EmptyState
      illustration="friends"
      title={t(`similar.${emptyReason}.title`)}
      message={t(`similar.${emptyReason}.message`)}
      action={{
        label: t(`similar.${emptyReason}.action`),
        onPress: () => navigation.navigate(SCREENS_BY_EMPTY_REASON[emptyReason]),
      }}
    />
  );
  return <RiderList query={query} header={header} empty={empty} />;
}
