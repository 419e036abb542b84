import { hasLeadRights, MAX_NAME_LENGTH } from '@rondel/domain';
import CornerDownRight from 'lucide-react-native/icons/corner-down-right';
import Flag from 'lucide-react-native/icons/flag';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AssigneeField } from '@/components/common/AssigneeField';
import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { DueField } from '@/components/common/DueField';
import { QueryView } from '@/components/common/QueryView';
import { Screen, ScrollBody } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { TextField } from '@/components/common/TextField';
import { EquipmentField } from '@/components/equipment/EquipmentField';
import { useOverlays } from '@/components/overlay/OverlayContext';
import { useCreateAction } from '@/hooks/useActionChanges';
import { useActionSource } from '@/hooks/useActionSource';
import { useFormatters } from '@/hooks/useFormatters';
import { useNow } from '@/hooks/useNow';
import { useCurrentUser, useProjectMembers } from '@/hooks/usePeople';
import { useRecord } from '@/hooks/useRecord';
import { useTextValidation } from '@/hooks/useTextValidation';
import { useTextDraft } from '@/hooks/useTextDraft';
import type { ScreenProps } from '@/navigation/types';

const DEFAULT_DUE_DAYS = 3;

export function NewActionScreen({ route, navigation }: ScreenProps<'NewAction'>): ReactNode {
  const { projectId, sourceSubmissionId = null, sourceFieldId = null } = route.params;
  const { t } = useTranslation();
  const { showToast } = useOverlays();
  const { createMoment } = useFormatters();
  const now = useNow();
  const user = useCurrentUser();
  const projectQuery = useRecord('projects', projectId);
  const source = useActionSource(sourceSubmissionId, sourceFieldId);
  const assignees = useProjectMembers(projectId).filter(
    ({ id }) => hasLeadRights(user.role) || id === user.id,
  );
  const create = useCreateAction(projectId);

  const draft = useTextDraft(`action:${sourceSubmissionId ?? projectId}:${sourceFieldId ?? ''}`);
  const title = useTextValidation(draft.text, MAX_NAME_LENGTH);
  const [assigneeId, setAssigneeId] = useState(hasLeadRights(user.role) ? user.id : null);
  const [chosenEquipmentId, setChosenEquipmentId] = useState<string | null>(null);
  // An action without equipment of its own takes that of its source form.
  const equipmentId = chosenEquipmentId ?? route.params.equipmentId ?? null;
  const [dueAt, setDueAt] = useState(() =>
    createMoment(now).add(DEFAULT_DUE_DAYS, 'days').startOf('hour').toISOString(),
  );
  const isDueInPast = dueAt <= now;

  /** A user who was filling in a form returns to it. */
  function closeScreen(actionId: string): void {
    draft.clearDraft();
    if (sourceSubmissionId === null) {
      navigation.replace('Action', { actionId });
    } else {
      showToast({ tone: 'success', message: t('actions.raised') });
      navigation.goBack();
    }
  }

  function raiseAction(): void {
    if (title.validateText() && !isDueInPast) {
      create.mutate(
        {
          title: draft.text.trim(),
          assigneeId,
          dueAt,
          equipmentId,
          sourceSubmissionId,
          sourceFieldId,
        },
        { onSuccess: closeScreen },
      );
    }
  }

  return (
    <Screen
      header={<ScreenHeader title={t('actions.newAction')} subtitle={projectQuery.data?.name} />}
      footer={
        projectQuery.data && (
          <Button
            label={t('actions.raise')}
            icon={Flag}
            isLoading={create.isPending}
            onPress={raiseAction}
          />
        )
      }
    >
      <QueryView query={projectQuery}>
        {() => (
          <ScrollBody>
            {source && (
              <Banner tone="info" icon={CornerDownRight} title={source.fieldLabel}>
                {source.templateName}
              </Banner>
            )}
            <Card>
              <TextField
                label={t('actions.titleLabel')}
                placeholder={t('actions.titlePlaceholder')}
                value={draft.text}
                onChangeText={text => draft.updateDraft({ text })}
                error={create.isSuccess ? null : title.error}
                returnKeyType="done"
                autoFocus
              />
              <EquipmentField
                projectId={projectId}
                equipmentId={equipmentId}
                onChange={setChosenEquipmentId}
              />
            </Card>
            <Card>
              <AssigneeField
                members={assignees}
                nullLabel={t('actions.anyLead')}
                assigneeId={assigneeId}
                onChange={setAssigneeId}
              />
              <DueField
                dueAt={dueAt}
                error={isDueInPast ? t('actions.dueInPast') : null}
                onChange={setDueAt}
              />
            </Card>
          </ScrollBody>
        )}
      </QueryView>
    </Screen>
  );
}
