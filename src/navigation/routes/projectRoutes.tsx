import type { HomeTile } from '@rondel/domain';
import { DocumentsScreen } from '@/screens/documents/DocumentsScreen';
import { EquipmentListScreen } from '@/screens/equipment/EquipmentListScreen';
import { EquipmentScreen } from '@/screens/equipment/EquipmentScreen';
import { ProjectScreen } from '@/screens/projects/ProjectScreen';
import { ReassignmentScreen } from '@/screens/projects/ReassignmentScreen';
import { TemplateChooserScreen } from '@/screens/projects/TemplateChooserScreen';
import { WorkListScreen } from '@/screens/projects/WorkListScreen';
import { ProjectSearchScreen } from '@/screens/search/ProjectSearchScreen';
import { Stack } from '../Stack';

export type ProjectParamList = {
  Project: { projectId: string; tab?: 'forms' | 'actions' | 'execution' };
  TemplateChooser: { projectId: string; equipmentId?: string };
  WorkList: { tile: HomeTile };
  Reassignment: { projectId: string };
  ProjectSearch: { projectId: string };
  Documents: { projectId: string };
  EquipmentList: { projectId: string };
  Equipment: { equipmentId: string };
};

export const projectRoutes = (
  <>
    <Stack.Screen name="Project" component={ProjectScreen} />
    <Stack.Screen name="TemplateChooser" component={TemplateChooserScreen} />
    <Stack.Screen name="WorkList" component={WorkListScreen} />
    <Stack.Screen name="Reassignment" component={ReassignmentScreen} />
    <Stack.Screen name="ProjectSearch" component={ProjectSearchScreen} />
    <Stack.Screen name="Documents" component={DocumentsScreen} />
    <Stack.Screen name="EquipmentList" component={EquipmentListScreen} />
    <Stack.Screen name="Equipment" component={EquipmentScreen} />
  </>
);
