import { Alert, Anchor, List } from '@mantine/core';
import { indexFields, type TemplateProblem } from '@rondel/domain';
import { TriangleAlert } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useBuilder } from './BuilderContext';

const MAX_LISTED_PROBLEMS = 6;

export function ProblemList(): ReactNode {
  const { t } = useTranslation();
  const { draft, problems, setSelection } = useBuilder();
  const fields = indexFields(draft);

  function getSubject({ fieldId, sectionId }: TemplateProblem): string {
    if (fieldId) {
      return fields.get(fieldId)?.label.trim() || t('builder.untitledField');
    }
    const section = draft.sections.find(({ id }) => id === sectionId);
    return section ? section.title.trim() || t('builder.untitledSection') : draft.name;
  }

  return (
    <Alert
      color="danger"
      icon={<TriangleAlert size={18} />}
      title={t('builder.problemCount', { count: problems.length })}
    >
      <List size="sm" spacing={2} listStyleType="none" p={0}>
        {problems.slice(0, MAX_LISTED_PROBLEMS).map(problem => (
          <List.Item key={problem.path + problem.code}>
            <Anchor
              component="button"
              size="sm"
              fw={600}
              ta="left"
              underline="always"
              onClick={() => setSelection({ ...problem, focusesInspector: true })}
            >
              {getSubject(problem)}
            </Anchor>
            {` · ${t(`builder.problems.${problem.code}`)}`}
          </List.Item>
        ))}
      </List>
    </Alert>
  );
}
