import {
  type AuditEvent,
  type Equipment,
  findField,
  formatPropertyChange,
  hasAnswerChanges,
  type TemplateVersion,
  type ValueChange,
} from '@rondel/domain';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '@/hooks/useFormatters';
import { useUserNames } from '@/hooks/usePeople';
import { Button } from '../common/Button';
import { TextChangeRow } from './TextChangeRow';
import { ValueChangeRow } from './ValueChangeRow';

const COLLAPSED_CHANGE_COUNT = 6;

interface ChangeListProps {
  event: Pick<AuditEvent, 'kind' | 'changes' | 'at'>;
  template: TemplateVersion | null;
  equipment: Equipment[];
}

/** The answers or properties that one event changed. In a recycled list, give it a `key`. */
export function ChangeList({
  event: { kind, changes, at },
  template,
  equipment,
}: ChangeListProps): ReactNode {
  const { t } = useTranslation();
  const { locale, createMoment, formatTime, formatDateTime } = useFormatters();
  const getUserName = useUserNames();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleChanges = isExpanded ? changes : changes.slice(0, COLLAPSED_CHANGE_COUNT);
  const getEquipmentName = (equipmentId: string): string =>
    equipment.find(({ id }) => id === equipmentId)?.tag ?? t('common.unavailableTitle');

  /** Edits made offline share one event, and each keeps its own time. */
  function appendEditTime(label: string, { editedAt = at }: ValueChange): string {
    const editTime = createMoment(editedAt);
    const formatEditTime = editTime.isSame(at, 'day') ? formatTime : formatDateTime;
    return editTime.isSame(at, 'minute') ? label : `${label} · ${formatEditTime(editedAt)}`;
  }

  function renderChange(change: ValueChange, index: number): ReactNode {
    if (!hasAnswerChanges(kind)) {
      return (
        <TextChangeRow
          key={index}
          {...formatPropertyChange(change, locale, {
            getUserName,
            getEquipmentName,
            formatDateTime,
          })}
        />
      );
    }
    const field = template ? findField(template, change.field) : undefined;
    const label = appendEditTime(field?.label ?? t('history.unknownField'), change);
    return (
      <ValueChangeRow
        key={index}
        field={{ type: 'text', ...field, label }}
        change={change}
        kind={kind}
      />
    );
  }

  return (
    <>
      {visibleChanges.map(renderChange)}
      {visibleChanges.length < changes.length && (
        <Button
          label={t('history.showAllChanges', { changeCount: changes.length })}
          variant="secondary"
          onPress={() => setIsExpanded(true)}
        />
      )}
    </>
  );
}
