import type { MessageTarget } from '@rondel/domain';

export type ActionParamList = {
  Action: { actionId: string };
  NewAction: {
    projectId: string;
    sourceSubmissionId?: string;
    sourceFieldId?: string;
    equipmentId?: string;
  };
  Messages: MessageTarget;
};

export const actionRoutes = <></>;
