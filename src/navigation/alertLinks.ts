import { StackActions, type StackActionType } from '@react-navigation/native';
import type { AlertLink } from '@/platform/notifier';
import type { StackParamList } from './types';

function buildPushAction<Name extends keyof StackParamList>(
  name: Name,
  params: StackParamList[Name],
): StackActionType {
  return StackActions.push(name, params);
}

/** Returns the navigation action that opens the item of a notification. */
export function buildAlertNavigation({
  kind,
  projectId,
  targetType,
  targetId,
  fieldId,
}: AlertLink): StackActionType {
  switch (targetType) {
    case 'action':
      return buildPushAction('Action', { actionId: targetId });
    case 'document':
      return buildPushAction('Documents', { projectId });
    case 'template':
      return buildPushAction('TemplateChooser', { projectId });
    case 'submission':
      return kind === 'mention'
        ? buildPushAction('Messages', {
            targetType: fieldId === null ? 'submission' : 'field',
            targetId,
            fieldId,
          })
        : buildPushAction('Form', { submissionId: targetId });
  }
}
