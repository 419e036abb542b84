import { Divider, Title } from '@mantine/core';
import {
  buildDefaultCondition,
  type Condition,
  type Field,
  supportsConditions,
} from '@rondel/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Caption } from '@console/components/Caption';
import { AddButton } from '../AddButton';
import { FieldSelect } from '../FieldSelect';
import { ConditionInputs } from './ConditionInputs';
import { RemovableCard } from './RemovableCard';
import { type ProblemTarget, useProblemMessages } from './useProblemMessages';

interface VisibilityEditorProps {
  target: ProblemTarget;
  condition: Condition | undefined;
  earlierFields: Field[];
  onChange: (condition: Condition | undefined) => void;
}

export function VisibilityEditor({
  target,
  condition,
  earlierFields,
  onChange,
}: VisibilityEditorProps): ReactNode {
  const { t } = useTranslation();
  const getMessage = useProblemMessages(target);
  const candidateFields = earlierFields.filter(supportsConditions);
  const nearestField = candidateFields.at(-1);
  const sourceField = candidateFields.find(({ id }) => id === condition?.fieldId);

  function changeSource(fieldId: string | null): void {
    const field = candidateFields.find(({ id }) => id === fieldId);
    if (field) {
      onChange(buildDefaultCondition(field));
    }
  }

  return (
    <>
      <Divider />
      <Title order={3} fz={15}>
        {t('builder.visibility.title')}
      </Title>
      {condition && (
        <RemovableCard
          title={t('builder.visibility.condition')}
          removeLabel={t('builder.visibility.remove')}
          onRemove={() => onChange(undefined)}
        >
          <FieldSelect
            aria-label={t('builder.visibility.sourceField')}
            fields={candidateFields}
            value={sourceField?.id ?? null}
            error={
              getMessage('condition_not_on_earlier_field') ??
              (!sourceField && getMessage('condition_never_matches'))
            }
            onChange={changeSource}
          />
          {sourceField && (
            <ConditionInputs
              field={sourceField}
              condition={condition}
              error={getMessage('condition_never_matches')}
              onChange={changes => onChange({ ...condition, ...changes })}
            />
          )}
        </RemovableCard>
      )}
      {!condition && nearestField && (
        <AddButton my={-4} onClick={() => changeSource(nearestField.id)}>
          {t('builder.visibility.add')}
        </AddButton>
      )}
      {!condition && !nearestField && <Caption>{t('builder.visibility.noEarlierField')}</Caption>}
    </>
  );
}
