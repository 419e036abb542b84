import { Avatar, Button, Grid, Group, Stack, Text } from '@mantine/core';
import { updateProjectMutation } from '@rondel/api-client/queries';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { showFormErrors, showSuccessToast } from '@console/api/apiErrors';
import { Caption } from '@console/components/Caption';
import { Panel } from '@console/components/Panel';
import { Tag } from '@console/components/Tag';
import { UnsavedChangesGuard } from '@console/components/UnsavedChangesGuard';
import { ProjectFields } from './ProjectFields';
import { buildProjectInput, useProjectForm } from './projectForm';
import { useProjectContext } from './useProjectContext';

export function ProjectSettingsTab(): ReactNode {
  const { t } = useTranslation();
  const { project, members } = useProjectContext();
  const form = useProjectForm(project);
  const update = useMutation({
    ...updateProjectMutation(),
    onSuccess: () => showSuccessToast(t('common.saved')),
    onError: error => showFormErrors(form, error),
  });
  const submitForm = form.onSubmit(values =>
    update.mutate(
      { path: { id: project.id }, body: buildProjectInput(values) },
      { onSuccess: () => form.resetDirty(values) },
    ),
  );
  return (
    <Grid>
      <Grid.Col span={{ base: 12, md: 7 }}>
        <Panel title={t('projects.tabs.settings')}>
          <form onSubmit={submitForm}>
            <Stack gap="sm">
              <ProjectFields form={form} />
              <Button type="submit" ml="auto" mt="xs" loading={update.isPending}>
                {t('common.save')}
              </Button>
            </Stack>
          </form>
          <UnsavedChangesGuard hasChanges={form.isDirty} />
        </Panel>
      </Grid.Col>
      <Grid.Col span={{ base: 12, md: 5 }}>
        <Panel title={t('users.members')}>
          <Caption>{t('projects.membersHint', { count: members.length })}</Caption>
          {members.map(({ id, displayName, role }) => (
            <Group key={id} gap="sm" wrap="nowrap">
              <Avatar aria-hidden name={displayName} color="info" size={32} />
              <Text size="sm" fw={500} flex={1} miw={0}>
                {displayName}
              </Text>
              <Tag>{t(`common.roles.${role}`)}</Tag>
            </Group>
          ))}
        </Panel>
      </Grid.Col>
    </Grid>
  );
}
