import { type ChangeInput, ChangeRejection, freezeNestedVersions } from '@rondel/domain';
import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';
import {
  listTemplateOptions,
  readLatestTemplateTree,
  type TemplateOption,
} from '@/database/queries/publications';
import { generateId } from '@/utils/generateId';
import { useLocalMutation } from './useLocalMutation';
import { useLocalQuery } from './useLocalQuery';
import { useSession } from './useSession';

export function useTemplateOptions(projectId: string): UseQueryResult<TemplateOption[]> {
  return useLocalQuery({
    key: ['templateOptions', projectId],
    read: db => listTemplateOptions(db, projectId),
  });
}

/** Creates a draft assigned to the user. The mutation's data is the draft's id. */
export function useCreateDraft(
  projectId: string,
  equipmentId: string | null,
): UseMutationResult<string, Error, TemplateOption> {
  const { changes, database, user } = useSession();
  return useLocalMutation(async ({ templateId, isNew }: TemplateOption) => {
    const latestVersions = await database.runRead(db => readLatestTemplateTree(db, templateId));
    const template = latestVersions.get(templateId);
    if (!template) {
      throw new ChangeRejection('record_not_found');
    }
    const creation: ChangeInput = {
      type: 'submission.create',
      projectId,
      entityId: generateId(),
      payload: {
        templateId,
        templateVersion: template.version,
        nestedVersions: freezeNestedVersions(template, latestVersions),
        assigneeId: user.id,
        dueAt: null,
        equipmentId,
      },
    };
    const receipt: ChangeInput = {
      type: 'receipt.create',
      projectId,
      entityId: templateId,
      payload: { targetType: 'template', revision: template.version },
    };
    await changes.submitChanges(isNew ? [creation, receipt] : [creation]);
    return creation.entityId;
  });
}
