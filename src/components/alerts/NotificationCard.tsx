import type { NotificationKind, Tone } from '@rondel/domain';
import type { LucideIcon } from 'lucide-react-native';
import AtSign from 'lucide-react-native/icons/at-sign';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Clock from 'lucide-react-native/icons/clock';
import FileText from 'lucide-react-native/icons/file-text';
import Flag from 'lucide-react-native/icons/flag';
import GitMerge from 'lucide-react-native/icons/git-merge';
import PenLine from 'lucide-react-native/icons/pen-line';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import UserRoundCheck from 'lucide-react-native/icons/user-round-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Radius, Spacing } from '@/constants/layout';
import type { InboxItem } from '@/database/queries/notifications';
import { useFormatters } from '@/hooks/useFormatters';
import { useProjectName } from '@/hooks/useProjects';
import { useIsLargeText } from '@/hooks/useTextScale';
import { createStyles } from '@/theme/createStyles';
import { joinLabelParts } from '@/utils/labels';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { IconTile } from '../common/IconTile';
import { Row } from '../common/Row';

const KIND_STYLES: Record<NotificationKind, { icon: LucideIcon; tone: Tone }> = {
  assigned: { icon: UserRoundCheck, tone: 'info' },
  due_soon: { icon: Clock, tone: 'warning' },
  overdue: { icon: TriangleAlert, tone: 'danger' },
  mention: { icon: AtSign, tone: 'accent' },
  action_created: { icon: Flag, tone: 'warning' },
  action_reopened: { icon: RotateCcw, tone: 'danger' },
  verification_requested: { icon: CheckCheck, tone: 'success' },
  countersign_requested: { icon: PenLine, tone: 'accent' },
  conflict: { icon: GitMerge, tone: 'warning' },
  document_published: { icon: FileText, tone: 'info' },
};

export function NotificationCard({
  item,
  onPress,
}: {
  item: InboxItem;
  onPress: () => void;
}): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const isLargeText = useIsLargeText();
  const { kind, title, actorName, projectId, read: isRead, createdAt } = item.notification;
  const projectName = useProjectName(projectId);
  const { icon, tone } = KIND_STYLES[kind];
  const details = item.isAvailable ? [actorName, projectName] : [t('common.unavailableTitle')];
  return (
    <Card onPress={onPress} style={styles.card}>
      {!isLargeText && <IconTile icon={icon} tone={isRead ? 'neutral' : tone} />}
      <View style={styles.text}>
        <Row>
          <AppText
            variant="detail"
            weight="semibold"
            tone={isRead ? 'neutral' : tone}
            style={styles.text}
          >
            {t(`alerts.kinds.${kind}`)}
          </AppText>
          <AppText variant="detail" color="mutedText">
            {formatTime(createdAt)}
          </AppText>
          {!isRead && <View role="img" aria-label={t('alerts.unread')} style={styles.unreadDot} />}
        </Row>
        <AppText weight={isRead ? 'regular' : 'semibold'}>{title}</AppText>
        <AppText variant="detail" color="mutedText" numberOfLines={2}>
          {joinLabelParts(details)}
        </AppText>
      </View>
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { flexDirection: 'row', gap: Spacing.md, padding: Spacing.md },
  text: { flex: 1 },
  unreadDot: { width: 8, height: 8, borderRadius: Radius.pill, backgroundColor: colors.brand },
}));
