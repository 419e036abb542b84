import { Alert, Button, Group, Stack, TextInput } from '@mantine/core';
import { useClipboard } from '@mantine/hooks';
import { Check, Copy, TriangleAlert } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '@console/components/Dialog';

interface SecretDialogProps {
  kind: 'keys' | 'webhooks';
  secret: string;
  onClose: () => void;
  children?: ReactNode;
}

/** Shows a secret that cannot be read again, so only its buttons close it. */
export function SecretDialog({ kind, secret, onClose, children }: SecretDialogProps): ReactNode {
  const { t } = useTranslation();
  const clipboard = useClipboard();
  return (
    <Dialog
      title={t(`integrations.${kind}.secretTitle`)}
      size={660}
      closeOnClickOutside={false}
      closeOnEscape={false}
      onClose={onClose}
    >
      <Stack>
        <Alert color="warning" icon={<TriangleAlert size={18} />}>
          {t('integrations.secret.warning')}
        </Alert>
        <TextInput
          data-autofocus
          readOnly
          label={t(`integrations.${kind}.secretLabel`)}
          description={t(`integrations.${kind}.secretHint`)}
          value={secret}
          error={clipboard.error && t('integrations.secret.copyFailed')}
          styles={{ input: { fontFamily: 'var(--mantine-font-family-monospace)' } }}
          onFocus={({ target }) => target.select()}
        />
        {children}
        <Group justify="flex-end" gap={8}>
          <Button variant="default" onClick={onClose}>
            {t('integrations.secret.done')}
          </Button>
          <Button
            leftSection={clipboard.copied ? <Check size={16} /> : <Copy size={16} />}
            onClick={() => clipboard.copy(secret)}
          >
            {t(clipboard.copied ? 'integrations.secret.copied' : 'integrations.secret.copy')}
          </Button>
        </Group>
      </Stack>
    </Dialog>
  );
}
