import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Zap from 'lucide-react-native/icons/zap';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { Column } from '../../components/Column';
import { Divider } from '../../components/Divider';
import { HexagonBadge } from '../../components/HexagonBadge';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { Statistic } from '../../components/Statistic';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { usePointsBalance } from '../../data/usePointsBalance';
import { useProfile } from '../../data/useSession';
import { joinFacts } from '../../i18n/joinFacts';
import { useFormatters } from '../../i18n/useFormatters';
import { useIsCompactWidth } from '../../theme/useIsCompactWidth';

const AVATAR_SIZE = 52;
const COMPACT_AVATAR_SIZE = 44;

export function ProfileCard() {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  const { formatNumber } = useFormatters();
  const { id, displayName, photoId, areaName, countryName, pointsEarnedTotal } = useProfile();
  const pointsBalance = usePointsBalance();
  const isCompactWidth = useIsCompactWidth();

  return (
    <Card>
      <Touchable
        accessibilityHint={t('you.openProfileHint')}
        onPress={() => navigation.navigate('Rider', { userId: id })}
      >
        <Row gap="md">
          <Avatar
            name={displayName}
            userId={id}
            photoId={photoId}
            size={isCompactWidth ? COMPACT_AVATAR_SIZE : AVATAR_SIZE}
          />
          <Column gap="none" isFlexible>
            <Text variant={isCompactWidth ? 'cardTitle' : 'subheading'}>{displayName}</Text>
            <Text variant="secondary">{joinFacts([areaName, countryName])}</Text>
          </Column>
          <Icon icon={ChevronRight} size={18} color="textSecondary" />
        </Row>
      </Touchable>
      <Divider />
      <Touchable onPress={() => navigation.navigate('PointsHistory')}>
        <Row gap="md">
          {!isCompactWidth && <HexagonBadge icon={Zap} tone="points" size={AVATAR_SIZE} />}
          <Statistic
            label={t('you.pointsBalance')}
            value={formatNumber(pointsBalance)}
            style={styles.statistic}
          />
          <Statistic
            label={t('you.pointsEarned')}
            value={formatNumber(pointsEarnedTotal)}
            style={styles.statistic}
          />
          <Icon icon={ChevronRight} size={18} color="textSecondary" />
        </Row>
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  statistic: { flexGrow: 1, flexShrink: 1 },
});
