import type { MessageTarget } from '@rondel/domain';
import { ActionScreen } from '@/screens/actions/ActionScreen';
import { NewActionScreen } from '@/screens/actions/NewActionScreen';
import { MessagesScreen } from '@/screens/messages/MessagesScreen';
import { Stack } from '../Stack';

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

export const actionRoutes = (
  <>
    <Stack.Screen name="Action" component={ActionScreen} />
    <Stack.Screen name="NewAction" component={NewActionScreen} />
    <Stack.Screen name="Messages" component={MessagesScreen} />
  </>
);
