import { Divider, TextInput, Title } from '@mantine/core';
import {
  type ActionRule,
  buildDefaultCondition,
  createRule,
  type Field,
  MAX_NAME_LENGTH,
  supportsConditions,
} from '@rondel/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AddButton } from '../AddButton';
import { useBuilder } from '../BuilderContext';
import { generateShortId } from '../generateShortId';
import { AssignmentInputs } from './AssignmentInputs';
import { ConditionInputs } from './ConditionInputs';
import { RemovableCard } from './RemovableCard';
import { useProblemMessages } from './useProblemMessages';

function RuleCard({ field, rule }: { field: Field; rule: ActionRule }): ReactNode {
  const { t } = useTranslation();
  const { editDraft } = useBuilder();
  const getMessage = useProblemMessages({ fieldId: field.id, ruleId: rule.id });

  function updateRule(changes: Partial<ActionRule>): void {
    editDraft(
      draft => ({
        ...draft,
        rules: draft.rules.map(other => (other.id === rule.id ? { ...other, ...changes } : other)),
      }),
      `${rule.id}.${Object.keys(changes).join()}`,
    );
  }

  function removeRule(): void {
    editDraft(draft => ({ ...draft, rules: draft.rules.filter(other => other !== rule) }));
  }

  return (
    <RemovableCard
      title={t('builder.rules.condition')}
      removeLabel={t('builder.rules.remove')}
      onRemove={removeRule}
    >
      <ConditionInputs
        field={field}
        condition={rule}
        error={getMessage('rule_never_fires', 'duplicate_id')}
        onChange={updateRule}
      />
      <TextInput
        label={t('builder.rules.actionTitle')}
        maxLength={MAX_NAME_LENGTH}
        value={rule.actionTitle}
        error={getMessage('blank_action_title')}
        onChange={({ target }) => updateRule({ actionTitle: target.value })}
      />
      <AssignmentInputs assignment={rule} onChange={updateRule} />
    </RemovableCard>
  );
}

export function RuleList({ field }: { field: Field }): ReactNode {
  const { t } = useTranslation();
  const { draft, editDraft } = useBuilder();
  const rules = draft.rules.filter(rule => rule.fieldId === field.id);

  function addRule(): void {
    const rule = createRule(generateShortId(), buildDefaultCondition(field), '');
    editDraft(current => ({ ...current, rules: [...current.rules, rule] }));
  }

  if (rules.length === 0 && !supportsConditions(field)) {
    return null;
  }
  return (
    <>
      <Divider />
      <Title order={3} fz={15}>
        {t('builder.rules.title')}
      </Title>
      {rules.map(rule => (
        <RuleCard key={rule.id} field={field} rule={rule} />
      ))}
      {supportsConditions(field) && (
        <AddButton my={-4} onClick={addRule}>
          {t('builder.rules.add')}
        </AddButton>
      )}
    </>
  );
}
