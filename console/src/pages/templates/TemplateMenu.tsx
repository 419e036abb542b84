import { Drawer } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import type { TemplateSummary } from '@rondel/api-client';
import {
  duplicateTemplateMutation,
  restoreTemplateMutation,
  retireTemplateMutation,
} from '@rondel/api-client/queries';
import { useMutation } from '@tanstack/react-query';
import { Archive, ArchiveRestore, Copy, History } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNavigate } from 'react-router';
import { showSuccessToast } from '@console/api/apiErrors';
import { askConfirmation } from '@console/components/askConfirmation';
import { RowActionsMenu } from '@console/components/RowActionsMenu';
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
      <RowActionsMenu
        name={name}
        actions={[
          {
            label: t('templates.duplicate'),
            icon: Copy,
            onSelect: () => duplication.mutate({ path, body: { name: buildCopyName(name) } }),
          },
          { label: t('templates.versions.title'), icon: History, onSelect: versionsDrawer.open },
          template.retiredAt
            ? {
                label: t('templates.restore'),
                icon: ArchiveRestore,
                onSelect: () => restoration.mutate({ path }),
              }
            : {
                label: t('templates.retire'),
                icon: Archive,
                isDestructive: true,
                onSelect: confirmRetirement,
              },
        ]}
      />
      <Drawer position="right" opened={isVersionsOpen} onClose={versionsDrawer.close} title={name}>
        <VersionHistory templateId={template.id} />
      </Drawer>
    </>
  );
}
