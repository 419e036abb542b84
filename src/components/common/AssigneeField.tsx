import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SelectField } from './SelectField';
import { type MemberSelection, useMemberPicker } from './useMemberPicker';

interface AssigneeFieldProps extends Pick<MemberSelection, 'members' | 'nullLabel'> {
  assigneeId: string | null;
  onChange: (assigneeId: string | null) => void;
}

export function AssigneeField({
  members,
  nullLabel,
  assigneeId,
  onChange,
}: AssigneeFieldProps): ReactNode {
  const { t } = useTranslation();
  const pickMember = useMemberPicker();
  const title = t('actions.assignee');
  const valueLabel =
    assigneeId === null ? nullLabel : members.find(({ id }) => id === assigneeId)?.displayName;

  async function openPicker(): Promise<void> {
    const pickedId = await pickMember({ title, members, nullLabel, selectedValue: assigneeId });
    if (pickedId !== undefined) {
      onChange(pickedId);
    }
  }

  return (
    <SelectField
      label={title}
      valueLabel={valueLabel ?? null}
      placeholder={t('common.unassigned')}
      onPress={openPicker}
    />
  );
}
