import { ActionIcon, Button, Drawer, Text, Tooltip } from '@mantine/core';
import { useDisclosure, useHotkeys } from '@mantine/hooks';
import { History, type LucideIcon, Redo2, Settings2, Undo2, Upload } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { VersionHistory } from '@console/pages/templates/VersionHistory';
import type { SaveState } from './draft/DraftSaver';
import type { DraftHistory } from './draft/useDraftHistory';
import { SettingsDialog } from './SettingsDialog';

interface ToolbarIconProps {
  label: string;
  icon: LucideIcon;
  disabled?: boolean;
  onClick: () => void;
}

function ToolbarIcon({ label, icon: Icon, ...buttonProps }: ToolbarIconProps): ReactNode {
  return (
    <Tooltip label={label}>
      <ActionIcon aria-label={label} variant="default" size={36} radius="xl" {...buttonProps}>
        <Icon size={16} />
      </ActionIcon>
    </Tooltip>
  );
}

interface BuilderToolbarProps {
  saveState: SaveState;
  history: DraftHistory;
  onPublish: () => void;
}

export function BuilderToolbar({
  saveState: { template, status },
  history,
  onPublish,
}: BuilderToolbarProps): ReactNode {
  const { t } = useTranslation();
  const [isSettingsOpen, settingsDialog] = useDisclosure();
  const [isVersionsOpen, versionsDrawer] = useDisclosure();
  useHotkeys([
    ['mod+Z', history.undoEdit],
    ['mod+shift+Z', history.redoEdit],
    ['mod+Y', history.redoEdit],
  ]);
  return (
    <>
      <Text
        role="status"
        fz={13}
        c={status === 'failed' ? 'danger.8' : 'dimmed'}
        miw={90}
        ta={{ xs: 'right' }}
      >
        {t(`builder.saveStatuses.${status}`)}
      </Text>
      <Button
        variant="default"
        leftSection={<Undo2 size={16} />}
        disabled={!history.canUndo}
        onClick={history.undoEdit}
      >
        {t('builder.undo')}
      </Button>
      <ToolbarIcon
        label={t('builder.redo')}
        icon={Redo2}
        disabled={!history.canRedo}
        onClick={history.redoEdit}
      />
      <ToolbarIcon
        label={t('templates.versions.title')}
        icon={History}
        onClick={versionsDrawer.open}
      />
      <Button variant="default" leftSection={<Settings2 size={16} />} onClick={settingsDialog.open}>
        {t('builder.settings.title')}
      </Button>
      <Button
        leftSection={<Upload size={16} />}
        disabled={status === 'saved' && !template.hasUnpublishedChanges}
        onClick={onPublish}
      >
        {t('builder.publish.open')}
      </Button>
      {isSettingsOpen && <SettingsDialog onClose={settingsDialog.close} />}
      <Drawer
        position="right"
        opened={isVersionsOpen}
        onClose={versionsDrawer.close}
        title={t('templates.versions.title')}
      >
        <VersionHistory
          templateId={template.id}
          onRestore={content => {
            history.editDraft(() => content);
            versionsDrawer.close();
          }}
        />
      </Drawer>
    </>
  );
}
