import type { Equipment } from '@rondel/domain';
import type { UseQueryResult } from '@tanstack/react-query';
import { listProjectEquipment } from '@/database/queries/equipment';
import { listReadingSeries, type ReadingSeries } from '@/database/queries/readings';
import { buildEquipmentFilters } from '@/database/queries/workSections';
import { useLocalQuery } from './useLocalQuery';
import { useRecord } from './useRecord';
import { useWorkSections, type WorkSections } from './useWorkSections';

/** Sorted by tag. Includes retired equipment. */
export function useProjectEquipment(projectId: string): UseQueryResult<Equipment[]> {
  return useLocalQuery({
    key: ['projectEquipment', projectId],
    read: db => listProjectEquipment(db, projectId),
  });
}

export function useEquipment(equipmentId: string | null): UseQueryResult<Equipment | null> {
  return useRecord('equipment', equipmentId);
}

export function useEquipmentWork(equipmentId: string): WorkSections {
  return useWorkSections(['equipment', equipmentId], () => buildEquipmentFilters(equipmentId));
}

export function useReadingSeries(equipmentId: string): UseQueryResult<ReadingSeries[]> {
  return useLocalQuery({
    key: ['readingSeries', equipmentId],
    read: db => listReadingSeries(db, equipmentId),
  });
}
