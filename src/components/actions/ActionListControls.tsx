import { calculateActionPlanProgress } from '@rondel/domain';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ActionListState } from '@/hooks/useActionList';
import { Pill, PillRow } from '../common/Pill';
import { ProgressBar } from '../common/ProgressBar';

interface ActionListControlsProps {
  list: ActionListState;
  /** Further filter pills. */
  children?: ReactNode;
}

/** The plan's progress above the list's filters. */
export function ActionListControls({
  list: { query, filters, updateFilters },
  children,
}: ActionListControlsProps): ReactNode {
  const { t } = useTranslation();
  const totals = query.data?.totals ?? { actionCount: 0, completedActionCount: 0 };
  const needsAssigneeCount = query.data?.needsAssigneeCount ?? 0;
  return (
    <>
      <ProgressBar
        percentage={calculateActionPlanProgress(totals)}
        accessibilityLabel={t('actions.planProgress')}
        valueLabel={
          query.data ? t('actions.doneCount', { ...totals, count: totals.actionCount }) : '–'
        }
      />
      <PillRow>
        <Pill
          role="checkbox"
          label={t('actions.mine')}
          isSelected={filters.isMine}
          onPress={() => updateFilters({ isMine: !filters.isMine, needsAssignee: false })}
        />
        <Pill
          role="checkbox"
          label={t('actions.overdue')}
          isSelected={filters.isOverdue}
          onPress={() => updateFilters({ isOverdue: !filters.isOverdue })}
        />
        {(needsAssigneeCount > 0 || filters.needsAssignee) && (
          <Pill
            role="checkbox"
            label={`${t('actions.toReassign')} · ${needsAssigneeCount}`}
            icon={UserRoundX}
            iconTone="danger"
            isSelected={filters.needsAssignee}
            onPress={() => updateFilters({ needsAssignee: !filters.needsAssignee, isMine: false })}
          />
        )}
        {children}
      </PillRow>
    </>
  );
}
