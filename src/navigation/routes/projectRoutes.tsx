import type { HomeTile } from '@rondel/domain';

export type ProjectParamList = {
  Project: { projectId: string; tab?: 'forms' | 'actions' | 'execution' };
  TemplateChooser: { projectId: string };
  WorkList: { tile: HomeTile };
  ProjectSearch: { projectId: string };
  Documents: { projectId: string };
  EquipmentList: { projectId: string };
  Equipment: { equipmentId: string };
};

export const projectRoutes = <></>;
