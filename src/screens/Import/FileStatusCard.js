import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Clock from 'lucide-react-native/icons/clock';
import CopyCheck from 'lucide-react-native/icons/copy-check';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Route from 'lucide-react-native/icons/route';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import Trash from 'lucide-react-native/icons/trash';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { Column } from '../../components/Column';
import { HexagonBadge } from '../../components/HexagonBadge';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';

const BADGES_BY_STATUS = {
  pending: { icon: Clock, tone: 'neutral' },
  unsent: { icon: Clock, tone: 'warning' },
  manualMatch: { icon: PencilLine, tone: 'warning' },
  duplicate: { icon: CopyCheck, tone: 'success' },
  plannedRoute: { icon: Route, tone: 'accent' },
  savedAsRoute: { icon: Route, tone: 'success' },
  skipped: { icon: SkipForward, tone: 'neutral' },
  failed: { icon: TriangleAlert, tone: 'danger' },
  deleted: { icon: Trash, tone: 'neutral' },
};

/** `title` replaces the text of `status`. `children` are the card's controls. */
export function FileStatusCard({ file, status, title, message, onPress, children }) {
  const { t } = useTranslation('fileImport');

  return (
    <Card onPress={onPress}>
      <Row gap="md" accessible={!onPress}>
        <HexagonBadge size={44} {...BADGES_BY_STATUS[status]} />
        <Column gap="none" isFlexible>
          <Text variant="caption" numberOfLines={1} ellipsizeMode="middle">
            {file.name}
          </Text>
          <Text variant="cardTitle">{title ?? t(`statuses.${status}`)}</Text>
          {Boolean(message) && <Text variant="secondary">{message}</Text>}
        </Column>
        {onPress && <Icon icon={ChevronRight} size={18} color="textSecondary" />}
      </Row>
      {children}
    </Card>
  );
}
