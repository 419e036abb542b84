import { type ActionItem, isActionOpen, type SourceAnswer } from '@rondel/domain';
import CornerDownRight from 'lucide-react-native/icons/corner-down-right';
import Wrench from 'lucide-react-native/icons/wrench';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useEquipment } from '@/hooks/useEquipment';
import { useFormatters } from '@/hooks/useFormatters';
import { useUserNames } from '@/hooks/usePeople';
import { useProjectName } from '@/hooks/useProjects';
import { useSyncState } from '@/hooks/useSync';
import { useStackNavigation } from '@/navigation/Stack';
import { formatEquipmentLabel } from '@/utils/labels';
import { AppText } from '../common/AppText';
import { AvatarLabel } from '../common/AvatarLabel';
import { Card } from '../common/Card';
import { IconLabel } from '../common/IconLabel';
import { Row } from '../common/Row';
import { SyncTag } from '../common/SyncTag';
import { ActionDueTag, ActionStatusTag } from './ActionTags';

interface ActionCardProps {
  action: ActionItem;
  /** The text beside the assignee's avatar. Use `project` in a list that spans projects. */
  caption?: 'assignee' | 'project';
}

function SourceAnswerLine({ sourceAnswer }: { sourceAnswer: SourceAnswer }): ReactNode {
  const { t } = useTranslation();
  const { formatAnswer } = useFormatters();
  const { fieldLabel: label, fieldType, unit, value } = sourceAnswer;
  const answer = formatAnswer({ type: fieldType, unit: unit ?? undefined }, value);
  const endsWithPunctuation = /[?:]$/.test(label);
  return (
    <IconLabel
      icon={CornerDownRight}
      label={
        endsWithPunctuation ? `${label} ${answer}` : t('actions.labelledAnswer', { label, answer })
      }
    />
  );
}

/** Opens the action when pressed. */
export const ActionCard = memo(function ActionCard({
  action,
  caption = 'assignee',
}: ActionCardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const getUserName = useUserNames();
  const projectName = useProjectName(action.projectId);
  const equipment = useEquipment(action.equipmentId).data;
  const syncState = useSyncState(action.id);
  const assigneeName = action.assigneeId === null ? null : getUserName(action.assigneeId);
  return (
    <Card onPress={() => navigation.push('Action', { actionId: action.id })}>
      <Row isSpread canWrap>
        <AppText variant="cardTitle" style={styles.shrinkable}>
          {action.title}
        </AppText>
        <SyncTag syncState={syncState} />
      </Row>
      {action.sourceAnswer && <SourceAnswerLine sourceAnswer={action.sourceAnswer} />}
      {equipment && <IconLabel icon={Wrench} label={formatEquipmentLabel(equipment)} />}
      <Row isSpread canWrap>
        <AvatarLabel
          personName={assigneeName}
          label={caption === 'project' ? projectName : (assigneeName ?? t('common.unassigned'))}
        />
        {isActionOpen(action) ? (
          <ActionDueTag action={action} />
        ) : (
          <ActionStatusTag status={action.status} />
        )}
      </Row>
    </Card>
  );
});

const styles = StyleSheet.create({ shrinkable: { flexShrink: 1 } });
