import type { AuditKind, ValueChange } from '@rondel/domain';
import FilePenLine from 'lucide-react-native/icons/file-pen-line';
import GitMerge from 'lucide-react-native/icons/git-merge';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { FormDetails } from '@/database/queries/formDetails';
import { useUnreviewedConflicts } from '@/hooks/useUnreviewedConflicts';
import { AppText } from '../common/AppText';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { useOverlays } from '../overlay/OverlayContext';
import { AnswerComparisons } from './AnswerComparisons';
import { useCorrectionPrompts } from './useCorrectionPrompts';

function listValueChanges({ mergeEvents }: FormDetails, kind: AuditKind): ValueChange[] {
  return mergeEvents.filter(event => event.kind === kind).flatMap(event => event.changes);
}

/** Opens both values of each resolved conflict. Draws nothing when there is none. */
export function ConflictBanner({
  details,
  isPinned,
}: {
  details: FormDetails;
  isPinned?: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const { showOverlay } = useOverlays();
  const { markConflictsReviewed } = useUnreviewedConflicts(details);
  const conflicts = listValueChanges(details, 'conflict_resolved');
  const title = t('forms.merge.conflictTitle', { count: conflicts.length });

  async function showConflicts(): Promise<void> {
    await showOverlay({
      title,
      renderContent: close => (
        <>
          <AppText color="secondaryText">{t('forms.merge.conflictExplanation')}</AppText>
          <AnswerComparisons
            template={details.template}
            kind="conflict_resolved"
            changes={conflicts}
          />
          <Button label={t('common.done')} onPress={() => close()} />
        </>
      ),
    });
    markConflictsReviewed();
  }

  return (
    conflicts.length > 0 && (
      <Banner
        tone="warning"
        icon={GitMerge}
        isPinned={isPinned}
        title={title}
        onPress={showConflicts}
      >
        {t('forms.merge.conflictMessage')}
      </Banner>
    )
  );
}

/** Opens the answers that a locked form does not hold, and offers a correction with them. */
export function ExcludedAnswersBanner({ details }: { details: FormDetails }): ReactNode {
  const { t } = useTranslation();
  const { showOverlay } = useOverlays();
  const { canCorrect, correctForm } = useCorrectionPrompts(details);
  const excludedAnswers = listValueChanges(details, 'answers_excluded');
  const title = t('forms.merge.excludedTitle', { count: excludedAnswers.length });

  async function showExcludedAnswers(): Promise<void> {
    const isCorrectionChosen = await showOverlay<true>({
      title,
      renderContent: close => (
        <>
          <AppText color="secondaryText">{t('forms.merge.excludedExplanation')}</AppText>
          <AnswerComparisons
            template={details.template}
            kind="answers_excluded"
            changes={excludedAnswers}
          />
          {canCorrect && (
            <Button
              label={t('forms.merge.correctWithExcluded', { count: excludedAnswers.length })}
              icon={FilePenLine}
              onPress={() => close(true)}
            />
          )}
        </>
      ),
    });
    if (isCorrectionChosen) {
      const latestByFieldId = new Map(excludedAnswers.map(answer => [answer.field, answer]));
      await correctForm([...latestByFieldId.values()]);
    }
  }

  return (
    excludedAnswers.length > 0 && (
      <Banner tone="warning" icon={TriangleAlert} title={title} onPress={showExcludedAnswers}>
        {t('forms.merge.excludedMessage')}
      </Banner>
    )
  );
}
