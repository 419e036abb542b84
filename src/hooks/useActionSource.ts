import { findField } from '@rondel/domain';
import { findRecord, findSubmissionTemplate } from '@/database/queries/records';
import { useLocalQuery } from './useLocalQuery';

interface ActionSource {
  templateName: string;
  fieldLabel?: string;
}

/** Names the form and the field from which an action is being raised. */
export function useActionSource(
  submissionId: string | null,
  fieldId: string | null,
): ActionSource | null {
  const query = useLocalQuery({
    key: ['actionSource', submissionId, fieldId],
    read: async db => {
      const submission = submissionId ? await findRecord(db, 'submissions', submissionId) : null;
      const template = submission && (await findSubmissionTemplate(db, submission));
      return (
        template && {
          templateName: template.name,
          fieldLabel: fieldId ? findField(template, fieldId)?.label : undefined,
        }
      );
    },
  });
  return query.data ?? null;
}
