import { hasLeadRights } from '@rondel/domain';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionList } from '@/components/actions/ActionList';
import { ActionListControls } from '@/components/actions/ActionListControls';
import { BellButton } from '@/components/alerts/BellButton';
import { IconButton } from '@/components/common/IconButton';
import { Pill } from '@/components/common/Pill';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { usePrompts } from '@/components/overlay/usePrompts';
import { useActionList } from '@/hooks/useActionList';
import { useCurrentUser } from '@/hooks/usePeople';
import { useNamedRecords } from '@/hooks/useRecord';
import { useStackNavigation } from '@/navigation/Stack';

export function ActionsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { selectOption } = usePrompts();
  const list = useActionList({ isMine: !hasLeadRights(useCurrentUser().role) });
  const projectOptions = useNamedRecords('projects').map(({ id, name }) => ({
    value: id,
    label: name,
  }));
  const selectedProject = projectOptions.find(({ value }) => value === list.filters.projectId);

  async function filterByProject(): Promise<void> {
    const projectId = await selectOption<string | null>({
      title: t('actions.project'),
      options: [{ value: null, label: t('actions.allProjects') }, ...projectOptions],
      selectedValue: list.filters.projectId,
    });
    if (projectId !== undefined) {
      list.updateFilters({ projectId });
    }
  }

  async function raiseAction(): Promise<void> {
    const knownProject = projectOptions.length === 1 ? projectOptions[0] : selectedProject;
    const projectId =
      knownProject?.value ??
      (await selectOption({ title: t('actions.project'), options: projectOptions }));
    if (projectId) {
      navigation.navigate('NewAction', { projectId });
    }
  }

  const headerActions = (
    <>
      {projectOptions.length > 0 && (
        <IconButton icon={Plus} accessibilityLabel={t('actions.newAction')} onPress={raiseAction} />
      )}
      <BellButton />
    </>
  );
  return (
    <Screen
      header={
        <ScreenHeader variant="tab" title={t('common.tabs.Actions')} actions={headerActions}>
          <ActionListControls list={list}>
            <Pill
              label={selectedProject?.label ?? t('actions.allProjects')}
              trailingIcon={ChevronDown}
              isSelected={list.filters.projectId !== null}
              onPress={filterByProject}
            />
          </ActionListControls>
        </ScreenHeader>
      }
    >
      <ActionList list={list} fixedProjectId={null} />
    </Screen>
  );
}
