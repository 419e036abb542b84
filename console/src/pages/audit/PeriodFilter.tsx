import { DatePickerInput } from '@mantine/dates';
import '@mantine/dates/styles.layer.css';
import type { CalendarDate } from '@rondel/domain';
import 'dayjs/locale/fr';
import { Calendar } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

interface PeriodFilterProps {
  firstDay: CalendarDate | null;
  lastDay: CalendarDate | null;
  onChange: (firstDay: CalendarDate | null, lastDay: CalendarDate | null) => void;
}

export function PeriodFilter({ firstDay, lastDay, onChange }: PeriodFilterProps): ReactNode {
  const { t, i18n } = useTranslation();
  return (
    <DatePickerInput
      type="range"
      allowSingleDateInRange
      clearable
      locale={i18n.language}
      weekendDays={[]}
      ariaLabels={t('audit.calendar', { returnObjects: true })}
      aria-label={t('audit.allDates')}
      placeholder={t('audit.allDates')}
      valueFormat="D MMM YYYY"
      leftSection={<Calendar size={16} />}
      radius="xl"
      miw={160}
      value={[firstDay, lastDay]}
      onChange={period => onChange(...period)}
    />
  );
}
