import {
  Button,
  Chip,
  CloseButton,
  Group,
  Input,
  SegmentedControl,
  Select,
  TextInput,
  useMatches,
} from '@mantine/core';
import type { UseFormReturnType } from '@mantine/form';
import { range } from '@mantine/hooks';
import { Plus } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '@console/hooks/useFormatters';
import { useProjectContext } from '../projects/useProjectContext';
import { formatWeekday, LAST_DAY_OF_MONTH, WEEKDAYS } from './formatRecurrence';
import type { ScheduleValues } from './scheduleValues';

const FREQUENCIES = ['daily', 'weekly', 'monthly'] as const;

interface FieldsProps {
  form: UseFormReturnType<ScheduleValues>;
}

function DayField({ form }: FieldsProps): ReactNode {
  const { t } = useTranslation();
  const { locale } = useFormatters();
  const { frequency, weekdays } = form.values;
  switch (frequency) {
    case 'daily':
      return (
        <Input.Wrapper label={t('schedules.days')} labelElement="div" error={form.errors.weekdays}>
          <Chip.Group
            multiple
            value={weekdays.map(String)}
            onChange={values => form.setFieldValue('weekdays', values.map(Number))}
          >
            <Group role="group" aria-label={t('schedules.days')} gap={4} mb={4}>
              {WEEKDAYS.map(weekday => (
                <Chip key={weekday} value={String(weekday)}>
                  {formatWeekday(weekday, 'short', locale)}
                </Chip>
              ))}
            </Group>
          </Chip.Group>
        </Input.Wrapper>
      );
    case 'weekly':
      return (
        <Select
          label={t('schedules.weekday')}
          allowDeselect={false}
          data={WEEKDAYS.map(value => ({ value, label: formatWeekday(value, 'long', locale) }))}
          {...form.getInputProps('weekday')}
        />
      );
    case 'monthly':
      return (
        <Select
          label={t('schedules.dayOfMonth')}
          description={t('schedules.dayOfMonthHint')}
          allowDeselect={false}
          data={range(1, LAST_DAY_OF_MONTH).map(value => ({
            value,
            label: value === LAST_DAY_OF_MONTH ? t('schedules.lastDay') : String(value),
          }))}
          {...form.getInputProps('dayOfMonth')}
        />
      );
  }
}

function TimesField({ form }: FieldsProps): ReactNode {
  const { t } = useTranslation();
  const { timeZone } = useProjectContext().project;
  const { times } = form.values;
  return (
    <Input.Wrapper
      label={t('schedules.dueTimes')}
      labelElement="div"
      description={t('projects.inTimeZone', { timeZone })}
    >
      <Group gap={8} mt={6} align="flex-start">
        {times.map((_time, index) => (
          <TextInput
            key={index}
            type="time"
            aria-label={t('schedules.dueTime', { number: index + 1 })}
            rightSection={
              times.length > 1 && (
                <CloseButton
                  size="sm"
                  aria-label={t('schedules.removeTime', { number: index + 1 })}
                  onClick={() => form.removeListItem('times', index)}
                />
              )
            }
            {...form.getInputProps(`times.${index}`)}
          />
        ))}
        <Button
          variant="default"
          leftSection={<Plus size={16} />}
          onClick={() => form.insertListItem('times', '')}
        >
          {t('schedules.addTime')}
        </Button>
      </Group>
    </Input.Wrapper>
  );
}

export function RecurrenceFields({ form }: FieldsProps): ReactNode {
  const { t } = useTranslation();
  const orientation = useMatches({ base: 'vertical', xs: 'horizontal' } as const, {
    getInitialValueInEffect: false,
  });
  return (
    <>
      <SegmentedControl
        aria-label={t('schedules.repeats')}
        color="primary"
        fullWidth
        orientation={orientation}
        radius={18}
        mt={8}
        data={FREQUENCIES.map(value => ({ value, label: t(`schedules.frequencies.${value}`) }))}
        {...form.getInputProps('frequency')}
      />
      <DayField key={form.values.frequency} form={form} />
      <TimesField form={form} />
    </>
  );
}
