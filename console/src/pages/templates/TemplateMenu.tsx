import { ActionIcon, Drawer, Menu } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import type { TemplateSummary } from '@rondel/api-client';
import {
  duplicateTemplateMutation,
  restoreTemplateMutation,
  retireTemplateMutation,
} from '@rondel/api-client/queries';
import { useMutation } from '@tanstack/react-query';
import { Archive, ArchiveRestore, Copy, Ellipsis, History } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNavigate } from 'react-router';
import { showSuccessToast } from '@console/api/apiErrors';
import { askConfirmation } from '@console/components/askConfirmation';
import { buildCopyName } from './buildCopyName';
import { VersionHistory } from './VersionHistory';

export function TemplateMenu({ template }: { template: TemplateSummary }): ReactNode {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const [isVersionsOpen, versionsDrawer] = useDisclosure();
  const { name } = template;
  const path = { id: template.id };
  const duplication = useMutation({
    ...duplicateTemplateMutation(),
    onSuccess: ({ id }) => navigate(`/templates/${id}`),
  });
  const retirement = useMutation({
    ...retireTemplateMutation(),
    onSuccess: () => showSuccessToast(t('templates.retired', { name })),
  });
  const restoration = useMutation({
    ...restoreTemplateMutation(),
    onSuccess: () => showSuccessToast(t('templates.restored', { name })),
  });

  function confirmRetirement(): void {
    askConfirmation({
      title: t('templates.retireTitle', { name }),
      message: t('templates.retireMessage'),
      confirmLabel: t('templates.retire'),
      onConfirm: () => retirement.mutate({ path }),
    });
  }

  return (
    <>
      <Menu position="bottom-end" shadow="md">
        <Menu.Target>
          <ActionIcon
            aria-label={t('common.optionsFor', { name })}
            loading={duplication.isPending || retirement.isPending || restoration.isPending}
          >
            <Ellipsis size={18} />
          </ActionIcon>
        </Menu.Target>
        <Menu.Dropdown>
          <Menu.Item
            leftSection={<Copy size={16} />}
            onClick={() => duplication.mutate({ path, body: { name: buildCopyName(name) } })}
          >
            {t('templates.duplicate')}
          </Menu.Item>
          <Menu.Item leftSection={<History size={16} />} onClick={versionsDrawer.open}>
            {t('templates.versions.title')}
          </Menu.Item>
          <Menu.Divider />
          {template.retiredAt ? (
            <Menu.Item
              leftSection={<ArchiveRestore size={16} />}
              onClick={() => restoration.mutate({ path })}
            >
              {t('templates.restore')}
            </Menu.Item>
          ) : (
            <Menu.Item
              color="danger"
              leftSection={<Archive size={16} />}
              onClick={confirmRetirement}
            >
              {t('templates.retire')}
            </Menu.Item>
          )}
        </Menu.Dropdown>
      </Menu>
      <Drawer position="right" opened={isVersionsOpen} onClose={versionsDrawer.close} title={name}>
        <VersionHistory templateId={template.id} />
      </Drawer>
    </>
  );
}
