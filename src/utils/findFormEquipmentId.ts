import type { Submission } from '@rondel/domain';

/** Returns the equipment of `submission`, or else that of the nearest form that contains it. */
export function findFormEquipmentId(
  submission: Submission,
  ancestors: Submission[],
): string | null {
  return [...ancestors, submission].flatMap(form => form.equipmentId ?? []).pop() ?? null;
}
