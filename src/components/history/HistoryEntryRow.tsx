import {
  ACTION_STATUS_TONES,
  findNewActionStatus,
  formatAuditEvent,
  type AuditEvent,
  type AuditKind,
  type Equipment,
  type Tone,
} from '@rondel/domain';
import type { LucideIcon } from 'lucide-react-native';
import Archive from 'lucide-react-native/icons/archive';
import CornerDownRight from 'lucide-react-native/icons/corner-down-right';
import FilePenLine from 'lucide-react-native/icons/file-pen-line';
import GitMerge from 'lucide-react-native/icons/git-merge';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Signature from 'lucide-react-native/icons/signature';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Spacing } from '@/constants/layout';
import { useFormatters } from '@/hooks/useFormatters';
import { useStackNavigation } from '@/navigation/Stack';
import { createStyles } from '@/theme/createStyles';
import type { HistoryEntry } from '@/utils/buildHistory';
import { joinLabelParts } from '@/utils/labels';
import { ACTION_STATUS_ICONS } from '../actions/ActionTags';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { IconLabel } from '../common/IconLabel';
import { IconTile } from '../common/IconTile';
import { Row } from '../common/Row';
import { SyncTag } from '../common/SyncTag';
import { AnswerMedia } from './AnswerMedia';
import { ChangeList } from './ChangeList';

interface MarkerStyle {
  icon: LucideIcon;
  tone: Tone;
}

const EDIT_MARKER: MarkerStyle = { icon: Pencil, tone: 'info' };
const MARKERS: Partial<Record<AuditKind, MarkerStyle>> = {
  created: { icon: Plus, tone: 'accent' },
  conflict_resolved: { icon: GitMerge, tone: 'warning' },
  answers_excluded: { icon: TriangleAlert, tone: 'warning' },
  signed: { icon: Signature, tone: 'success' },
  countersigned: { icon: Signature, tone: 'success' },
  signature_rejected: { icon: TriangleAlert, tone: 'danger' },
  correction_started: { icon: FilePenLine, tone: 'warning' },
  superseded: { icon: FilePenLine, tone: 'warning' },
  archived: { icon: Archive, tone: 'danger' },
};

function getMarkerStyle(event: AuditEvent): MarkerStyle {
  const status = findNewActionStatus(event);
  return status
    ? { tone: ACTION_STATUS_TONES[status], icon: ACTION_STATUS_ICONS[status] }
    : (MARKERS[event.kind] ?? EDIT_MARKER);
}

interface HistoryEntryRowProps {
  entry: HistoryEntry;
  equipment: Equipment[];
  isLast: boolean;
}

export function HistoryEntryRow({ entry, equipment, isLast }: HistoryEntryRowProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { locale, formatTime } = useFormatters();
  const { event, template, signature, photo } = entry;
  const correctionId = event.changes.find(({ field }) => field === 'correctionId')?.newValue;
  const byline = [
    event.actorName,
    signature && t(`common.roles.${signature.userRole}`),
    formatTime(event.at),
  ];
  return (
    <View style={styles.row}>
      <View style={styles.rail}>
        <IconTile {...getMarkerStyle(event)} size={32} />
        {!isLast && <View style={styles.line} />}
      </View>
      <Card style={styles.card}>
        <View>
          <Row isSpread canWrap gap="xs">
            <AppText weight="semibold" style={styles.headline}>
              {formatAuditEvent(event, locale)}
            </AppText>
            {entry.isUnsynced && <SyncTag syncState="local" />}
          </Row>
          <AppText variant="detail" color="mutedText">
            {joinLabelParts(byline)}
          </AppText>
        </View>
        {entry.nestedTitle !== null && (
          <IconLabel icon={CornerDownRight} label={entry.nestedTitle} />
        )}
        {event.isAfterAccessLoss && (
          <IconLabel icon={UserRoundX} label={t('history.afterAccessLoss')} />
        )}
        <ChangeList key={event.id} event={event} template={template} equipment={equipment} />
        {event.note ? (
          <View style={styles.note}>
            <AppText selectable>{event.note}</AppText>
          </View>
        ) : null}
        {photo && <AnswerMedia value={[photo]} />}
        {signature && (
          <AnswerMedia value={{ name: signature.userName, mediaId: signature.mediaId }} />
        )}
        {typeof correctionId === 'string' && (
          <Button
            label={t('history.openCorrection')}
            variant="secondary"
            onPress={() => navigation.push('Form', { submissionId: correctionId })}
          />
        )}
      </Card>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { flexDirection: 'row', gap: Spacing.md },
  rail: { alignItems: 'center' },
  line: { flex: 1, width: 2, marginVertical: Spacing.xs, backgroundColor: colors.border },
  card: { flex: 1, marginBottom: Spacing.md, padding: Spacing.md },
  headline: { flexShrink: 1 },
  note: { paddingLeft: Spacing.md, borderLeftWidth: 3, borderLeftColor: colors.strongBorder },
}));
