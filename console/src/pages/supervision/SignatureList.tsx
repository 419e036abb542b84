import { Group, Text } from '@mantine/core';
import type { Signature } from '@rondel/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Caption } from '@console/components/Caption';
import { useFormatters } from '@console/hooks/useFormatters';
import { joinParts } from '@console/utils/joinParts';
import { MediaImage } from './MediaImage';

export function SignatureImage({ mediaId, name }: { mediaId: string; name: string }): ReactNode {
  const { t } = useTranslation();
  return <MediaImage mediaId={mediaId} alt={t('records.signatureOf', { name })} w={120} h={60} />;
}

export function SignatureList({
  signatures,
  timeZone,
}: {
  signatures: Signature[];
  timeZone: string;
}): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  return (
    <Group gap="sm">
      {signatures.map(({ id, mediaId, role, userName, userRole, signedAt }) => (
        <Group key={id} gap="sm" wrap="nowrap" flex="1 1 300px">
          <SignatureImage mediaId={mediaId} name={userName} />
          <div>
            <Caption>{t(`records.signatureRoles.${role}`)}</Caption>
            <Text size="sm" fw={600}>
              {userName}
            </Text>
            <Caption>
              {joinParts(t(`common.roles.${userRole}`), formatDateTime(signedAt, timeZone))}
            </Caption>
          </div>
        </Group>
      ))}
    </Group>
  );
}
