import { type ActionItem, hasLeadRights, isActionOpen } from '@rondel/domain';
import Pencil from 'lucide-react-native/icons/pencil';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Spacing } from '@/constants/layout';
import { useUpdateAction } from '@/hooks/useActionChanges';
import { useFormatters } from '@/hooks/useFormatters';
import { useNow } from '@/hooks/useNow';
import { useCurrentUser, useProjectMembers, useUserNames } from '@/hooks/usePeople';
import { useTheme } from '@/theme/ThemeProvider';
import { AppText } from '../common/AppText';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { DueField } from '../common/DueField';
import { Row } from '../common/Row';
import { useMemberPicker } from '../common/useMemberPicker';
import { useOverlays } from '../overlay/OverlayContext';

interface PropertyCardProps {
  label: string;
  value: string;
  onEdit?: () => void;
}

function PropertyCard({ label, value, onEdit }: PropertyCardProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Card onPress={onEdit} style={styles.property}>
      <Row isSpread>
        <AppText variant="detail" color="mutedText">
          {label}
        </AppText>
        {onEdit && <Pencil size={14} color={colors.mutedText} />}
      </Row>
      <AppText weight="medium">{value}</AppText>
    </Card>
  );
}

function DueDateForm({ action, onSaved }: { action: ActionItem; onSaved: () => void }): ReactNode {
  const { t } = useTranslation();
  const update = useUpdateAction(action);
  const [dueAt, setDueAt] = useState(action.dueAt);
  const isInPast = dueAt <= useNow();
  return (
    <>
      <DueField
        dueAt={dueAt}
        error={isInPast && dueAt !== action.dueAt ? t('actions.dueInPast') : null}
        onChange={setDueAt}
      />
      <Button
        label={t('common.save')}
        isDisabled={isInPast}
        isLoading={update.isPending}
        onPress={() => update.mutate({ dueAt }, { onSuccess: onSaved })}
      />
    </>
  );
}

/** An action's assignee and due time, which a lead can change until the action is verified. */
export function ActionAssignment({ action }: { action: ActionItem }): ReactNode {
  const { t } = useTranslation();
  const { formatDayTime } = useFormatters();
  const { showOverlay } = useOverlays();
  const now = useNow();
  const getUserName = useUserNames();
  const pickMember = useMemberPicker();
  const members = useProjectMembers(action.projectId);
  const update = useUpdateAction(action);
  const canEdit = hasLeadRights(useCurrentUser().role) && action.status !== 'verified';
  const needsAssignee =
    isActionOpen(action) &&
    members.length > 0 &&
    !members.some(({ id }) => id === action.assigneeId);

  async function reassignAction(): Promise<void> {
    const assigneeId = await pickMember({
      title: t('actions.reassign'),
      members,
      selectedValue: action.assigneeId,
    });
    if (assigneeId) {
      update.mutate({ assigneeId });
    }
  }

  function moveDueDate(): Promise<void> {
    return showOverlay({
      title: t('actions.moveDueDate'),
      renderContent: close => <DueDateForm action={action} onSaved={() => close()} />,
    });
  }

  return (
    <>
      {needsAssignee && (
        <Banner tone="warning" icon={UserRoundX} onPress={canEdit ? reassignAction : undefined}>
          {t('actions.assigneeLeft')}
        </Banner>
      )}
      <Row canWrap style={styles.properties}>
        <PropertyCard
          label={t('actions.assignee')}
          value={action.assigneeId ? getUserName(action.assigneeId) : t('common.unassigned')}
          onEdit={canEdit ? reassignAction : undefined}
        />
        <PropertyCard
          label={t('actions.due')}
          value={formatDayTime(action.dueAt, now)}
          onEdit={canEdit ? moveDueDate : undefined}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  properties: { alignItems: 'stretch' },
  property: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: '40%',
    gap: 0,
    paddingRight: Spacing.sm,
    paddingVertical: Spacing.sm,
  },
});
