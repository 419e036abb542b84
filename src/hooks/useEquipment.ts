import type { Equipment } from '@rondel/domain';
import type { UseQueryResult } from '@tanstack/react-query';
import { listProjectEquipment } from '@/database/queries/equipment';
import { findRecord } from '@/database/queries/records';
import { useLocalQuery } from './useLocalQuery';

/** Sorted by tag. Includes retired equipment. */
export function useProjectEquipment(projectId: string): UseQueryResult<Equipment[]> {
  return useLocalQuery({
    key: ['projectEquipment', projectId],
    read: db => listProjectEquipment(db, projectId),
  });
}

export function useEquipment(equipmentId: string | null): UseQueryResult<Equipment | null> {
  return useLocalQuery({
    key: ['equipment', equipmentId],
    read: async db => (equipmentId === null ? null : findRecord(db, 'equipment', equipmentId)),
  });
}
