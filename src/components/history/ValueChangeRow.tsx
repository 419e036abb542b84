import {
  type AuditKind,
  type Field,
  isBlank,
  listValueMediaIds,
  type ValueChange,
} from '@rondel/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Radius, Spacing } from '@/constants/layout';
import { useFormatters } from '@/hooks/useFormatters';
import { useUserNames } from '@/hooks/usePeople';
import { createStyles } from '@/theme/createStyles';
import { joinLabelParts } from '@/utils/labels';
import { AppText } from '../common/AppText';
import { AnswerMedia } from './AnswerMedia';
import { TextChangeRow } from './TextChangeRow';

type LabelledField = Pick<Field, 'label' | 'type' | 'unit'>;

interface ValueChangeRowProps {
  field: LabelledField;
  change: ValueChange;
  /** The kind of the audit event that holds `change`. */
  kind: AuditKind;
}

interface CompetingValueProps {
  field: LabelledField;
  value: ValueChange['newValue'];
  authorId: ValueChange['newAuthorId'];
  isKept: boolean;
}

function CompetingValue({ field, value, authorId, isKept }: CompetingValueProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatAnswer } = useFormatters();
  const getUserName = useUserNames();
  const outcome = t(isKept ? 'history.kept' : 'history.notKept');
  return (
    <View style={[styles.value, isKept && styles.kept]}>
      <AppText variant="tag" tone={isKept ? 'success' : 'neutral'}>
        {joinLabelParts([outcome, authorId && getUserName(authorId)])}
      </AppText>
      <AppText selectable weight="medium">
        {formatAnswer(field, value)}
      </AppText>
      <AnswerMedia value={value} />
    </View>
  );
}

/** One answer's old and new values. After a conflict it shows which was kept, and whose each was. */
export function ValueChangeRow({ field, change, kind }: ValueChangeRowProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatAnswer } = useFormatters();
  const { oldValue, newValue, oldAuthorId, newAuthorId } = change;

  if (kind === 'conflict_resolved' || kind === 'answers_excluded') {
    return (
      <View style={styles.row}>
        <AppText variant="detail" color="secondaryText">
          {field.label}
        </AppText>
        <CompetingValue field={field} value={newValue} authorId={newAuthorId} isKept />
        <CompetingValue field={field} value={oldValue} authorId={oldAuthorId} isKept={false} />
      </View>
    );
  }
  const keptMediaIds = listValueMediaIds(newValue);
  const removedValue = Array.isArray(oldValue)
    ? oldValue.filter(({ mediaId }) => !keptMediaIds.includes(mediaId))
    : oldValue;
  return (
    <View style={styles.row}>
      <TextChangeRow
        label={field.label}
        oldText={isBlank(oldValue) ? null : formatAnswer(field, oldValue)}
        newText={formatAnswer(field, newValue)}
      />
      <AnswerMedia value={newValue} />
      {listValueMediaIds(removedValue).some(mediaId => !keptMediaIds.includes(mediaId)) && (
        <>
          <AppText variant="tag" color="mutedText">
            {t('history.removedPhotos')}
          </AppText>
          <AnswerMedia value={removedValue} />
        </>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { gap: Spacing.xs },
  value: {
    gap: 2,
    paddingHorizontal: Spacing.md,
    paddingVertical: Spacing.sm,
    borderRadius: Radius.input,
    backgroundColor: colors.fill,
  },
  kept: { backgroundColor: colors.tones.success.tint },
}));
