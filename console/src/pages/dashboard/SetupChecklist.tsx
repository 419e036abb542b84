import { Box, Button, Group, Progress, Stack, Text, ThemeIcon } from '@mantine/core';
import type { SetupProgress } from '@rondel/api-client';
import { Check, Factory, LayoutTemplate, Signature, Users } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { Caption } from '@console/components/Caption';
import { Panel } from '@console/components/Panel';
import { Tag } from '@console/components/Tag';

const STEPS = [
  { name: 'hasTeam', icon: Users, to: '/users' },
  { name: 'hasTemplate', icon: LayoutTemplate, to: '/templates' },
  { name: 'hasProject', icon: Factory, to: '/projects' },
  { name: 'hasSignedForm', icon: Signature, to: '/forms' },
] as const;

export function SetupChecklist({ progress }: { progress: SetupProgress }): ReactNode {
  const { t } = useTranslation();
  const doneCount = STEPS.filter(step => progress[step.name]).length;
  const nextStep = STEPS.find(step => !progress[step.name]);
  const progressText = t('dashboard.setup.progress', { doneCount, stepCount: STEPS.length });
  return (
    <Panel title={t('dashboard.setup.title')} actions={<Caption>{progressText}</Caption>}>
      <Progress
        aria-label={progressText}
        value={(100 * doneCount) / STEPS.length}
        color="success"
      />
      <Stack component="ol" gap="lg" p={0} my={8}>
        {STEPS.map(({ name, icon: Icon, to }) => (
          <Group key={name} component="li">
            <ThemeIcon
              variant="light"
              color={progress[name] ? 'success' : 'neutral'}
              size={40}
              radius="lg"
            >
              <Icon size={19} />
            </ThemeIcon>
            <Box flex="1 1 200px">
              <Text size="sm" fw={600}>
                {t(`dashboard.setup.${name}.title`)}
              </Text>
              <Caption>{t(`dashboard.setup.${name}.message`)}</Caption>
            </Box>
            {progress[name] ? (
              <Tag tone="success" icon={Check}>
                {t('dashboard.setup.done')}
              </Tag>
            ) : (
              <Button
                component={Link}
                to={to}
                variant={name === nextStep?.name ? 'filled' : 'default'}
              >
                {t(`dashboard.setup.${name}.link`)}
              </Button>
            )}
          </Group>
        ))}
      </Stack>
    </Panel>
  );
}
