import {
  type ActionItem,
  countFailedChecks,
  getCheckResult,
  listFields,
  summarizeChecks,
  TERNARY_VALUES,
  type TernaryValue,
} from '@rondel/domain';
import Check from 'lucide-react-native/icons/check';
import Flag from 'lucide-react-native/icons/flag';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Spacing } from '@/constants/layout';
import { useFormatters } from '@/hooks/useFormatters';
import { useNow } from '@/hooks/useNow';
import type { SigningSubject } from '@/services/signing/signingSubject';
import { joinLabelParts } from '@/utils/labels';
import { Card } from '../common/Card';
import { type Figure, FigureStrip } from '../common/FigureStrip';
import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';
import { SectionHeader } from '../common/SectionHeader';

/** More would push the pad off the screen. */
const MAX_ACTION_COUNT_ABOVE_PAD = 3;

interface SubjectProps {
  subject: SigningSubject;
}

/** Counts the three-way answers that equal `value`. The tone follows the fields' failing values. */
function countAnswers(
  { template, forms }: SigningSubject,
  value: TernaryValue,
): Omit<Figure, 'label'> {
  const results = forms.flatMap(({ content }) =>
    listFields(template)
      .filter(field => field.type === 'ternary' && content.answers[field.id] === value)
      .map(field => getCheckResult(template, field, value)),
  );
  if (results.includes('failed')) {
    return { value: results.length, tone: 'danger' };
  }
  return { value: results.length, tone: results.includes('passed') ? 'success' : undefined };
}

function AnswerFigures({ subject }: SubjectProps): ReactNode {
  const { formatAnswer } = useFormatters();
  const figures = TERNARY_VALUES.map(value => ({
    label: formatAnswer({ type: 'ternary' }, value),
    ...countAnswers(subject, value),
  }));
  return (
    figures.some(figure => figure.value !== 0) && (
      <Card>
        <FigureStrip figures={figures} />
      </Card>
    )
  );
}

function ItemList({ subject: { template, forms } }: SubjectProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader title={t('signing.itemsHeading', { count: forms.length })} />
      <Card style={styles.listCard}>
        {forms.map(({ submission, itemNumber, equipmentTag, children, content }) => {
          const checks = summarizeChecks({ template, answers: content.answers, children });
          const failedCount = countFailedChecks(checks);
          const title = t('forms.items.title', { number: itemNumber });
          return (
            <ListRow
              key={submission.id}
              title={joinLabelParts([title, equipmentTag])}
              subtitle={t('forms.nested.failedChecks', { count: failedCount })}
              leading={
                failedCount > 0 ? (
                  <IconTile icon={X} tone="danger" />
                ) : (
                  <IconTile icon={Check} tone="success" />
                )
              }
            />
          );
        })}
      </Card>
    </>
  );
}

function PlannedActions({ actions }: { actions: ActionItem[] }): ReactNode {
  const { t } = useTranslation();
  const { formatDayTime } = useFormatters();
  const now = useNow();
  return (
    <>
      <SectionHeader title={t('signing.plannedActions', { count: actions.length })} />
      <Card style={styles.listCard}>
        {actions.map(({ id, title, dueAt }) => (
          <ListRow
            key={id}
            title={title}
            subtitle={t('signing.actionDue', { time: formatDayTime(dueAt, now) })}
            leading={<IconTile icon={Flag} tone="danger" />}
          />
        ))}
      </Card>
    </>
  );
}

/** What the signature covers and causes, around the pad in `children`. Long lists come last. */
export function SigningSummary({
  subject,
  children,
}: SubjectProps & { children: ReactNode }): ReactNode {
  const actions = subject.plannedActions.length > 0 && (
    <PlannedActions actions={subject.plannedActions} />
  );
  const isActionListLong = subject.plannedActions.length > MAX_ACTION_COUNT_ABOVE_PAD;
  return (
    <>
      <AnswerFigures subject={subject} />
      {!isActionListLong && actions}
      {children}
      {isActionListLong && actions}
      {subject.mode === 'sign_items' && <ItemList subject={subject} />}
    </>
  );
}

const styles = StyleSheet.create({ listCard: { paddingVertical: Spacing.md } });
