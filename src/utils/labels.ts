import type { Equipment } from '@rondel/domain';

/** Joins the non-empty `parts` of one line, as in `North plant · until 29 Jan`. */
export function joinLabelParts(parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

export function formatEquipmentLabel({ tag, name }: Pick<Equipment, 'tag' | 'name'>): string {
  return joinLabelParts([tag, name]);
}
