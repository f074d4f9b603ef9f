import Bike from 'lucide-react-native/icons/bike';
import Megaphone from 'lucide-react-native/icons/megaphone';
import ImageIcon from 'lucide-react-native/icons/image';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Quote from 'lucide-react-native/icons/quote';
import User from 'lucide-react-native/icons/user';
import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';
import { Card } from '../../components/Card';
import { Column } from '../../components/Column';
import { HexagonBadge } from '../../components/HexagonBadge';
import { Row } from '../../components/Row';
import { StatusPill } from '../../components/StatusPill';
import { Text } from '../../components/Text';
import { joinFacts } from '../../i18n/joinFacts';
import { useFormatters } from '../../i18n/useFormatters';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { DecisionButtons } from './DecisionButtons';

const SUBJECT_ICONS = {
  rider: User,
  photo: ImageIcon,
  introduction: Quote,
  ride: Bike,
  message: MessageCircle,
  announcement: Megaphone,
};
const RESOLUTION_TONES = { dismissed: 'neutral', content_removed: 'warning', suspended: 'danger' };

function ReportedContent({ report }) {
  const { t } = useTranslation('moderation');
  const styles = useStyles();

  const { subjectType, content, photo } = report;

  if (subjectType === 'rider') {
    return (
      content !== report.authorName && (
        <Text variant="secondary">{t('queue.formerName', { name: content })}</Text>
      )
    );
  }
  return (
    <>
      {photo ? (
        <Image
          alt={t('queue.reportedPhoto')}
          source={{ uri: photo.dataUri }}
          style={styles.photo}
        />
      ) : (
        <Text selectable>{content}</Text>
      )}
      {!report.resolution && !report.canRemoveContent && (
        <Text variant="secondary">{t('queue.changed')}</Text>
      )}
    </>
  );
}

export function ReportCard({ report }) {
  const { t } = useTranslation('moderation');
  const styles = useStyles();
  const { formatRelativeTime } = useFormatters();

  const { subjectType, reporterName, resolution } = report;

  return (
    <Card role="article">
      <Row gap="md">
        <HexagonBadge
          icon={SUBJECT_ICONS[subjectType]}
          size={44}
          tone={resolution ? 'neutral' : 'warning'}
        />
        <Column gap="none" isFlexible>
          <Text variant="cardTitle">{t(`reasons.${report.reason}`)}</Text>
          <Text variant="secondary">
            {joinFacts([t(`queue.subjects.${subjectType}`), formatRelativeTime(report.createdAt)])}
          </Text>
        </Column>
      </Row>
      <View style={styles.content}>
        <Row gap="xs" justify="space-between" isWrapping>
          <Text variant="label" style={styles.authorName}>
            {report.authorName}
          </Text>
          <Text variant="caption" color={report.authorReportCount > 1 ? 'danger' : undefined}>
            {t('queue.authorReportCount', { count: report.authorReportCount })}
          </Text>
        </Row>
        <ReportedContent report={report} />
      </View>
      <Column gap="none">
        <Text variant="caption">
          {t(reporterName ? 'queue.reportedBy' : 'queue.reportedByDeleted', { name: reporterName })}
        </Text>
        {Boolean(report.comment) && <Text>{report.comment}</Text>}
      </Column>
      {resolution ? (
        <Row isWrapping>
          <StatusPill
            label={t(`decisions.${resolution}.done`, { context: subjectType })}
            tone={RESOLUTION_TONES[resolution]}
          />
          <Text variant="caption">
            {joinFacts([report.resolverName, formatRelativeTime(report.resolvedAt)])}
          </Text>
        </Row>
      ) : (
        <DecisionButtons report={report} />
      )}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  content: {
    gap: spacing.xs,
    padding: spacing.md,
    borderRadius: radii.thumbnail,
    backgroundColor: colors.background,
  },
  photo: { width: 160, height: 160, borderRadius: radii.thumbnail },
  authorName: { flexShrink: 1 },
}));
