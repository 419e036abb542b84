import { Button, ColorInput, Grid, Group, Stack, TextInput } from '@mantine/core';
import { isNotEmpty, matches, useForm } from '@mantine/form';
import type { StudioSettings } from '@rondel/api-client';
import { getStudioSettingsOptions, updateStudioSettingsMutation } from '@rondel/api-client/queries';
import { MAX_NAME_LENGTH } from '@rondel/domain';
import { useMutation, useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { showFormErrors, showSuccessToast } from '@console/api/apiErrors';
import { Caption } from '@console/components/Caption';
import { Page } from '@console/components/Page';
import { Panel } from '@console/components/Panel';
import { QueryView } from '@console/components/QueryView';
import { UnsavedChangesGuard } from '@console/components/UnsavedChangesGuard';
import { HomePreview } from './HomePreview';
import { HomeTilesField } from './HomeTilesField';
import { LogoField } from './LogoField';
import { ReportPreview } from './ReportPreview';

const COLOR_PATTERN = /^#[\da-f]{6}$/i;
const COLOR_SWATCHES = [
  '#B20000',
  '#C2410C',
  '#047857',
  '#0E7490',
  '#1D4ED8',
  '#6D28D9',
  '#111827',
];

function StudioEditor({ settings }: { settings: StudioSettings }): ReactNode {
  const { t } = useTranslation();
  const form = useForm<StudioSettings>({
    initialValues: settings,
    validate: {
      name: isNotEmpty(t('common.fieldErrors.required')),
      primaryColor: matches(COLOR_PATTERN, t('studio.invalidColor')),
    },
  });
  const save = useMutation({
    ...updateStudioSettingsMutation(),
    onSuccess: (_settings, { body }) => {
      form.resetDirty(body);
      showSuccessToast(t('studio.saved'));
    },
    onError: error => showFormErrors(form, error),
  });
  const { primaryColor } = form.values;
  const previewSettings = {
    ...form.values,
    primaryColor: COLOR_PATTERN.test(primaryColor) ? primaryColor : settings.primaryColor,
  };
  return (
    <form onSubmit={form.onSubmit(body => save.mutate({ body }))}>
      <Page
        title={t('common.navigation.studio')}
        description={t('studio.description')}
        actions={
          <Button type="submit" loading={save.isPending}>
            {t('common.save')}
          </Button>
        }
      >
        <Grid>
          <Grid.Col span={{ base: 12, md: 5 }}>
            <Stack>
              <Panel title={t('studio.brand')}>
                <TextInput
                  label={t('studio.organisationName')}
                  maxLength={MAX_NAME_LENGTH}
                  {...form.getInputProps('name')}
                />
                <LogoField form={form} />
                <ColorInput
                  label={t('studio.primaryColor')}
                  description={t('studio.colorHint')}
                  swatches={COLOR_SWATCHES}
                  withEyeDropper={false}
                  fixOnBlur={false}
                  {...form.getInputProps('primaryColor')}
                />
              </Panel>
              <Panel title={t('studio.homeTiles')}>
                <HomeTilesField form={form} />
                <Caption>{t('studio.tilesHint')}</Caption>
              </Panel>
              <Panel title={t('studio.reports')}>
                <TextInput
                  label={t('studio.reportHeader')}
                  maxLength={MAX_NAME_LENGTH}
                  {...form.getInputProps('reportHeader')}
                />
                <TextInput
                  label={t('studio.reportFooter')}
                  maxLength={MAX_NAME_LENGTH}
                  {...form.getInputProps('reportFooter')}
                />
              </Panel>
            </Stack>
          </Grid.Col>
          <Grid.Col span={{ base: 12, md: 7 }}>
            <Panel title={t('studio.preview')} pos="sticky" top={24}>
              <Group justify="center" align="flex-start" gap="lg">
                <HomePreview {...previewSettings} />
                <ReportPreview {...previewSettings} />
              </Group>
            </Panel>
          </Grid.Col>
        </Grid>
      </Page>
      <UnsavedChangesGuard hasChanges={form.isDirty} />
    </form>
  );
}

export function StudioPage(): ReactNode {
  // The editor copies the first result, so that must not come from the cache.
  const query = useQuery({ ...getStudioSettingsOptions(), gcTime: 0 });
  return <QueryView query={query}>{settings => <StudioEditor settings={settings} />}</QueryView>;
}
