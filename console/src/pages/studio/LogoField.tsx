import { Button, Center, FileButton, Group, Input, Paper } from '@mantine/core';
import type { UseFormReturnType } from '@mantine/form';
import type { StudioSettings } from '@rondel/api-client';
import { uploadLogoMutation } from '@rondel/api-client/queries';
import { LOGO_CONTENT_TYPES, MAX_LOGO_BYTES } from '@rondel/domain';
import { useMutation } from '@tanstack/react-query';
import { ImageIcon, Upload } from 'lucide-react';
import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { describeError, getProblem } from '@console/api/apiErrors';
import { OrganisationLogo } from './OrganisationLogo';

export function LogoField({ form }: { form: UseFormReturnType<StudioSettings> }): ReactNode {
  const { t } = useTranslation();
  const resetInputRef = useRef<() => void>(null);
  const { logoMediaId } = form.values;
  const upload = useMutation({
    ...uploadLogoMutation(),
    meta: { keepsQueries: true },
    onSuccess: media => form.setFieldValue('logoMediaId', media.id),
    onError: error =>
      form.setFieldError(
        'logoMediaId',
        getProblem(error)?.code === 'unsupported_media_type'
          ? t('studio.logoNotImage')
          : describeError(error),
      ),
  });
  const selectFile = (file: File | null): void => {
    resetInputRef.current?.();
    if (file && file.size > MAX_LOGO_BYTES) {
      form.setFieldError('logoMediaId', t('studio.logoTooLarge'));
    } else if (file) {
      upload.mutate({ body: { file } });
    }
  };
  return (
    <Input.Wrapper
      label={t('studio.logo')}
      labelElement="div"
      description={t('studio.logoHint')}
      error={form.errors.logoMediaId}
    >
      <Group gap={8} my={6}>
        <Paper withBorder radius="lg" mr={4}>
          <Center w={60} h={60} c="dimmed">
            {logoMediaId ? (
              <OrganisationLogo mediaId={logoMediaId} width={48} height={48} />
            ) : (
              <ImageIcon size={22} />
            )}
          </Center>
        </Paper>
        <FileButton
          accept={LOGO_CONTENT_TYPES.join()}
          resetRef={resetInputRef}
          onChange={selectFile}
        >
          {buttonProps => (
            <Button
              variant="default"
              leftSection={<Upload size={16} />}
              loading={upload.isPending}
              {...buttonProps}
            >
              {t('studio.uploadLogo')}
            </Button>
          )}
        </FileButton>
        {logoMediaId && (
          <Button
            variant="subtle"
            color="neutral"
            onClick={() => form.setFieldValue('logoMediaId', null)}
          >
            {t('studio.removeLogo')}
          </Button>
        )}
      </Group>
    </Input.Wrapper>
  );
}
