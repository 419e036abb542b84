import { Button, TextInput } from '@mantine/core';
import { type FormErrors, useForm } from '@mantine/form';
import { randomId } from '@mantine/hooks';
import { type ControlPlan, createControlPlan, updateControlPlan } from '@rondel/api-client';
import { MAX_NAME_LENGTH } from '@rondel/domain';
import { useMutation } from '@tanstack/react-query';
import type { TFunction } from 'i18next';
import { Plus } from 'lucide-react';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useNavigate } from 'react-router';
import { showFormErrors, showSuccessToast } from '@console/api/apiErrors';
import { Caption } from '@console/components/Caption';
import { Page } from '@console/components/Page';
import { Panel } from '@console/components/Panel';
import { UnsavedChangesGuard } from '@console/components/UnsavedChangesGuard';
import { PlanStepRow, type PlanValues } from './PlanStepRow';

function buildEmptyStep(dayOffset = 0): PlanValues['steps'][number] {
  return { key: randomId(), title: '', templateId: '', role: 'operator', dayOffset };
}

function validatePlan({ name, steps }: PlanValues, t: TFunction): FormErrors {
  const validateRequired = (value: string | number): string | null =>
    String(value).trim() === '' ? t('common.fieldErrors.required') : null;
  const errors: FormErrors = { name: validateRequired(name) };
  for (const [index, { title, templateId, dayOffset }] of steps.entries()) {
    const day = steps[index - 1]?.dayOffset ?? 0;
    errors[`steps.${index}.title`] = validateRequired(title);
    errors[`steps.${index}.templateId`] = validateRequired(templateId);
    errors[`steps.${index}.dayOffset`] =
      dayOffset < day ? t('plans.dayTooEarly', { day }) : validateRequired(dayOffset);
  }
  return errors;
}

/** Edits `plan`, or creates a plan without it. */
export function PlanEditor({ plan }: { plan?: ControlPlan }): ReactNode {
  const { t } = useTranslation();
  const navigate = useNavigate();
  // A background refetch must not advance the revision that these edits are based on.
  const [basePlan] = useState(plan);
  const form = useForm<PlanValues>({
    initialValues: {
      name: plan?.name ?? '',
      steps: plan?.steps.map(step => ({ ...step, key: randomId() })) ?? [buildEmptyStep()],
    },
    validate: values => validatePlan(values, t),
  });
  const save = useMutation({
    mutationFn: (body: PlanValues) =>
      basePlan
        ? updateControlPlan({
            path: { id: basePlan.id },
            body: { ...body, revision: basePlan.revision },
          })
        : createControlPlan({ body }),
    onSuccess: () => {
      form.resetDirty();
      showSuccessToast(t('common.saved'));
      return navigate('/plans');
    },
    onError: error => showFormErrors(form, error),
  });
  const { steps } = form.values;
  return (
    <form onSubmit={form.onSubmit(values => save.mutate(values))}>
      <Page
        title={plan?.name ?? t('plans.newPlan')}
        parent={{ label: t('common.navigation.plans'), to: '/plans' }}
        actions={
          <Button type="submit" loading={save.isPending}>
            {t('common.save')}
          </Button>
        }
      >
        <Panel>
          <TextInput
            label={t('common.name')}
            maw={520}
            maxLength={MAX_NAME_LENGTH}
            {...form.getInputProps('name')}
          />
        </Panel>
        <Panel title={t('plans.steps')}>
          <Caption>{t('plans.stepsHint')}</Caption>
          {steps.map((step, index) => (
            <PlanStepRow key={step.key} form={form} index={index} />
          ))}
          <Button
            variant="default"
            mr="auto"
            leftSection={<Plus size={16} />}
            onClick={() => form.insertListItem('steps', buildEmptyStep(steps.at(-1)?.dayOffset))}
          >
            {t('projects.steps.add')}
          </Button>
        </Panel>
      </Page>
      <UnsavedChangesGuard hasChanges={form.isDirty} />
    </form>
  );
}
