import {
  type ChangeText,
  formatReference,
  type Locale,
  type PropertyFormatters,
  type ValueChange,
} from '@rondel/domain';
import { t } from 'i18next';
import { formatRecurrence } from '../schedules/formatRecurrence';

/** For these properties, `oldValue` names the removed records and `newValue` the added ones. */
const LIST_PROPERTIES = ['groups', 'members', 'templates'];

export interface AuditFormatters extends PropertyFormatters {
  locale: Locale;
  getTemplateName: (templateId: string) => string;
  formatDate: (date: string) => string;
}

function translateKey(translations: Record<string, string>, key: string): string {
  return translations[key] ?? key;
}

function formatValue(property: string, value: string, formatters: AuditFormatters): string {
  switch (property) {
    case 'role':
      return translateKey(t('common.roles', { returnObjects: true }), value);
    case 'plan':
    case 'state':
    case 'secret':
      return translateKey(t('audit.states', { returnObjects: true }), value);
    case 'permission':
      return translateKey(t('integrations.keys.permissions', { returnObjects: true }), value);
    case 'homeTiles':
      return value
        .split(',')
        .map(tile => translateKey(t('studio.tiles', { returnObjects: true }), tile))
        .join(', ');
    case 'startDate':
    case 'endDate':
      return formatters.formatDate(value);
    case 'plannedAt':
    case 'startedAt':
    case 'actualAt':
      return formatters.formatDateTime(value);
    case 'assigneeId':
      return formatters.getUserName(value);
    case 'equipmentId':
      return formatters.getEquipmentName(value);
    case 'templateId':
      return formatters.getTemplateName(value);
    case 'linkedSubmissionId':
      return formatReference(value);
    case 'recurrence':
      return formatRecurrence(JSON.parse(value), formatters.locale);
    default:
      return value;
  }
}

export function formatAdministrativeChange(
  { field, oldValue, newValue }: ValueChange,
  formatters: AuditFormatters,
): ChangeText {
  const label = translateKey(t('audit.properties', { returnObjects: true }), field);
  const [oldText = null, newText = null] = [oldValue, newValue].map(value =>
    value === null || value === '' ? null : formatValue(field, String(value), formatters),
  );
  if (field === 'logoMediaId') {
    return { label, oldText: null, newText: t(newText ? 'audit.newImage' : 'audit.noValue') };
  }
  if (LIST_PROPERTIES.includes(field)) {
    const parts = [
      newText && t('audit.added', { names: newText }),
      oldText && t('audit.removed', { names: oldText }),
    ];
    return { label, oldText: null, newText: parts.filter(Boolean).join(' · ') };
  }
  return { label, oldText, newText: newText ?? t('audit.noValue') };
}
