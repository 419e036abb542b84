import {
  getStepFinishTime,
  getStepState,
  STEP_STATE_TONES,
  type Instant,
  type StepState,
} from '@rondel/domain';
import type { LucideIcon } from 'lucide-react-native';
import Calendar from 'lucide-react-native/icons/calendar';
import Check from 'lucide-react-native/icons/check';
import FileCheck from 'lucide-react-native/icons/file-check';
import Play from 'lucide-react-native/icons/play';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Radius, Spacing } from '@/constants/layout';
import { MaxTextScale } from '@/constants/typography';
import type { TimelineEntry } from '@/database/queries/execution';
import { useFormatters } from '@/hooks/useFormatters';
import { useNow } from '@/hooks/useNow';
import { useStackNavigation } from '@/navigation/Stack';
import { createStyles } from '@/theme/createStyles';
import { useTheme } from '@/theme/ThemeProvider';
import { joinLabelParts } from '@/utils/labels';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { ProgressBar } from '../common/ProgressBar';
import { Row } from '../common/Row';
import { Tag } from '../common/Tag';

const STATE_ICONS: Record<StepState, LucideIcon> = {
  planned: Calendar,
  running: Play,
  finished: Check,
  late: TriangleAlert,
};

/** Returns `Planned 08:00`, followed by when the step finished or started, or by how late it is. */
function useTimingLabel(
  { step, linkedForm }: TimelineEntry,
  state: StepState,
  now: Instant,
): string {
  const { t } = useTranslation();
  const { createMoment, formatTime } = useFormatters();
  const plannedAt = createMoment(step.plannedAt);
  const finishedAt = getStepFinishTime(step, linkedForm);
  const formatActualTime = (instant: Instant): string =>
    plannedAt.isSame(instant, 'day')
      ? formatTime(instant)
      : createMoment(instant).format('D MMM, HH:mm');

  const parts: string[] = [t('projects.steps.planned', { time: formatTime(step.plannedAt) })];
  if (finishedAt !== null) {
    parts.push(t('projects.steps.finished', { time: formatActualTime(finishedAt) }));
  } else if (state === 'late') {
    parts.push(t('projects.steps.late', { duration: plannedAt.from(now, true) }));
  } else if (step.startedAt !== null) {
    parts.push(t('projects.steps.started', { time: formatActualTime(step.startedAt) }));
  }
  return joinLabelParts(parts);
}

export function ExecutionStepRow({ entry }: { entry: TimelineEntry }): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { createMoment, formatPercentage } = useFormatters();
  const navigation = useStackNavigation();
  const now = useNow();
  const { step, linkedForm } = entry;
  const state = getStepState(step, linkedForm, now);
  const timingLabel = useTimingLabel(entry, state, now);
  const tone = STEP_STATE_TONES[state];

  return (
    <View testID="execution-step" style={styles.row}>
      <View style={styles.axis}>
        <AppText
          variant="tag"
          weight="medium"
          color="mutedText"
          align="center"
          maxFontSizeMultiplier={MaxTextScale.compact}
        >
          {createMoment(step.plannedAt).format('D MMM')}
        </AppText>
        <View
          style={[
            styles.dot,
            {
              backgroundColor: state === 'planned' ? colors.strongBorder : colors.tones[tone].solid,
            },
          ]}
        />
        <View style={styles.line} />
      </View>
      <Card style={styles.card}>
        <Row isSpread canWrap>
          <AppText weight="semibold" style={styles.title}>
            {step.title}
          </AppText>
          <Tag label={t(`projects.steps.states.${state}`)} tone={tone} icon={STATE_ICONS[state]} />
        </Row>
        <AppText variant="detail" color="mutedText">
          {timingLabel}
        </AppText>
        {linkedForm?.status === 'draft' && linkedForm.progress > 0 && (
          <ProgressBar
            percentage={linkedForm.progress}
            valueLabel={formatPercentage(linkedForm.progress)}
            accessibilityLabel={t('projects.formProgress')}
          />
        )}
        {linkedForm && (
          <View style={styles.link}>
            <ListRow
              title={linkedForm.templateName}
              leading={<FileCheck size={18} color={colors.text} />}
              onPress={() =>
                navigation.navigate('Form', { submissionId: linkedForm.id, isReadOnly: true })
              }
            />
          </View>
        )}
      </Card>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { flexDirection: 'row', gap: Spacing.sm },
  axis: { width: 48, alignItems: 'center', gap: Spacing.xs, marginLeft: -Spacing.xs },
  dot: { width: 12, height: 12, borderRadius: Radius.pill },
  line: { flex: 1, width: 2, backgroundColor: colors.border },
  card: { flex: 1, paddingHorizontal: 14, paddingVertical: Spacing.md },
  title: { flexShrink: 1 },
  link: {
    marginBottom: -Spacing.sm,
    paddingTop: Spacing.xs,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
