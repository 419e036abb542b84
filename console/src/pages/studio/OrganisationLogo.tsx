import { Image, Skeleton } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMediaUrl } from '@console/hooks/useMediaUrl';

export function OrganisationLogo({
  mediaId,
  width,
  height,
}: {
  mediaId: string;
  width: number;
  height: number;
}): ReactNode {
  const { t } = useTranslation();
  const { data: url, isPending } = useMediaUrl(mediaId);
  return url ? (
    <Image
      src={url}
      alt={t('studio.logo')}
      w="auto"
      maw={width}
      h={height}
      fit="contain"
      radius={0}
      flex="none"
    />
  ) : (
    <Skeleton w={height} h={height} animate={isPending} />
  );
}
