import {
  type ChangeInput,
  type ChangePayloads,
  deriveNestedSubmissionId,
  type Field,
  isSignatureAnswer,
  type Submission,
  type ValueChange,
} from '@rondel/domain';
import { deriveId } from '@/utils/deriveId';
import { generateId } from '@/utils/generateId';
import { useSession } from './useSession';

interface CorrectionRequest {
  /** The top form, then each nested form down to this one. */
  path: Submission[];
  reason: string;
  assigneeId: string | null;
  /** Each `oldValue` is prefilled in the correction. */
  excludedAnswers: ValueChange[];
}

interface FormChanges {
  /** Returns the nested form's id. A repeating field gets a new item. */
  createNestedForm: (field: Pick<Field, 'id' | 'isRepeating'>) => Promise<string>;
  assignForm: (assignment: ChangePayloads['submission.assign']) => Promise<void>;
  setEquipment: (equipmentId: string | null) => Promise<void>;
  archiveForm: (reason: string | null) => Promise<void>;
  /** Corrects the top form, and returns the id of the new draft. */
  startCorrection: (request: CorrectionRequest) => Promise<string>;
}

/** Returns the id that the last form of `path` has in the correction `correctionId`. */
function deriveCopyId(correctionId: string, path: Submission[]): string {
  return path.slice(1).reduce(
    (parentSubmissionId, { parentFieldId, itemKey }) =>
      deriveNestedSubmissionId(deriveId, {
        parentSubmissionId,
        parentFieldId: parentFieldId ?? '',
        itemKey: itemKey ?? '',
      }),
    correctionId,
  );
}

export function useFormChanges(projectId: string, submissionId: string): FormChanges {
  const { changes, clock } = useSession();
  const target = { projectId, entityId: submissionId };

  return {
    createNestedForm: async field => {
      const payload = {
        parentSubmissionId: submissionId,
        parentFieldId: field.id,
        itemKey: field.isRepeating ? generateId() : '',
      };
      const entityId = deriveNestedSubmissionId(deriveId, payload);
      await changes.submitChanges([
        { type: 'submission.create_nested', projectId, entityId, payload },
      ]);
      return entityId;
    },

    assignForm: payload =>
      changes.submitChanges([{ ...target, type: 'submission.assign', payload }]),

    setEquipment: equipmentId =>
      changes.submitChanges([
        { ...target, type: 'submission.set_equipment', payload: { equipmentId } },
      ]),

    archiveForm: reason =>
      changes.submitChanges([{ ...target, type: 'submission.archive', payload: { reason } }]),

    startCorrection: async ({ path, reason, assigneeId, excludedAnswers }) => {
      const correctionId = generateId();
      const originalId = path[0]?.id ?? submissionId;
      const inputs: ChangeInput[] = [
        {
          type: 'submission.correct',
          projectId,
          entityId: correctionId,
          payload: { originalId, reason, assigneeId },
        },
      ];
      const edits = excludedAnswers
        .filter(({ oldValue }) => !isSignatureAnswer(oldValue))
        .map(({ field, oldValue }) => ({
          fieldId: field,
          value: oldValue,
          editId: generateId(),
          editedAt: clock.createStamp(),
          baseEditId: null,
        }));
      if (edits.length > 0) {
        const entityId = deriveCopyId(correctionId, path);
        inputs.push({ type: 'submission.answer', projectId, entityId, payload: { edits } });
      }
      await changes.submitChanges(inputs);
      return correctionId;
    },
  };
}
