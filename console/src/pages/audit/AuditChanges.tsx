import { Anchor, Stack, Text } from '@mantine/core';
import type { AuditLogEntry, Equipment } from '@rondel/api-client';
import {
  type ChangeText,
  formatAnswerChange,
  formatPropertyChange,
  hasAnswerChanges,
} from '@rondel/domain';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '@console/hooks/useFormatters';
import { useOptions } from '@console/hooks/useOptions';
import { type AuditFormatters, formatAdministrativeChange } from './formatAdministrativeChange';

const COLLAPSED_CHANGE_COUNT = 2;

export function isFieldEvent({ entityType }: AuditLogEntry): boolean {
  return entityType === 'submission' || entityType === 'action';
}

function listChangeTexts(entry: AuditLogEntry, formatters: AuditFormatters): ChangeText[] {
  return entry.changes.map(change => {
    if (!isFieldEvent(entry)) {
      return formatAdministrativeChange(change, formatters);
    }
    const field = entry.fields.find(({ id }) => id === change.field);
    return hasAnswerChanges(entry.kind)
      ? formatAnswerChange(change, field, formatters.locale, null)
      : formatPropertyChange(change, formatters.locale, formatters);
  });
}

export function AuditChanges({
  entry,
  equipment,
}: {
  entry: AuditLogEntry;
  equipment: Equipment[];
}): ReactNode {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { getName } = useOptions();
  const [isExpanded, setIsExpanded] = useState(false);
  const changes = listChangeTexts(entry, {
    ...formatters,
    getUserName: id => getName(id) ?? '',
    getTemplateName: id => getName(id) ?? '',
    getEquipmentName: id => equipment.find(item => item.id === id)?.tag ?? '',
  });
  const hiddenCount = changes.length - COLLAPSED_CHANGE_COUNT;
  if (changes.length === 0 && !entry.note) {
    return null;
  }
  return (
    <Stack gap={0} align="flex-start" style={{ overflowWrap: 'anywhere' }}>
      {changes
        .slice(0, isExpanded ? undefined : COLLAPSED_CHANGE_COUNT)
        .map(({ label, oldText, newText }, index) => (
          <Text key={index} fz={13}>
            <Text span inherit c="dimmed" mr={4}>
              {label}
            </Text>{' '}
            {oldText !== null && (
              <>
                <del>{oldText}</del> →{' '}
              </>
            )}
            {newText}
          </Text>
        ))}
      {entry.note && (
        <Text component="q" fz={13}>
          {entry.note}
        </Text>
      )}
      {hiddenCount > 0 && (
        <Anchor
          component="button"
          fz={13}
          fw={600}
          aria-expanded={isExpanded}
          onClick={() => setIsExpanded(!isExpanded)}
        >
          {isExpanded ? t('audit.showLess') : t('audit.showMore', { hiddenCount })}
        </Anchor>
      )}
    </Stack>
  );
}
