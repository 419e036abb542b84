import { NumberInput, Select, SimpleGrid } from '@mantine/core';
import { MAX_DUE_DAYS, ROLES, type RuleAssignment } from '@rondel/domain';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Caption } from '@console/components/Caption';

interface AssignmentInputsProps {
  assignment: RuleAssignment;
  onChange: (changes: Partial<RuleAssignment>) => void;
}

export function AssignmentInputs({ assignment, onChange }: AssignmentInputsProps): ReactNode {
  const { t } = useTranslation();
  // A rule always has `dueDays`, so an emptied input keeps the last value until another is typed.
  const [isEmptied, setIsEmptied] = useState(false);
  return (
    <SimpleGrid cols={2} spacing={8}>
      <NumberInput
        label={t('builder.rules.dueDays')}
        max={MAX_DUE_DAYS}
        clampBehavior="strict"
        allowDecimal={false}
        allowNegative={false}
        rightSection={<Caption>{t('builder.rules.days', { count: assignment.dueDays })}</Caption>}
        rightSectionWidth={48}
        rightSectionPointerEvents="none"
        value={isEmptied ? '' : assignment.dueDays}
        onChange={value => {
          setIsEmptied(value === '');
          if (value !== '') {
            onChange({ dueDays: Number(value) });
          }
        }}
        onBlur={() => setIsEmptied(false)}
      />
      <Select
        label={t('builder.rules.assigneeRole')}
        data={ROLES.map(role => ({ value: role, label: t(`common.roles.${role}`) }))}
        comboboxProps={{ width: 170, position: 'bottom-end' }}
        value={assignment.assigneeRole}
        onChange={assigneeRole => assigneeRole && onChange({ assigneeRole })}
      />
    </SimpleGrid>
  );
}
