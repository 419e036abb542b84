import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useProjectEquipment } from '@/hooks/useEquipment';
import { formatEquipmentLabel } from '@/utils/labels';
import { SelectField } from '../common/SelectField';
import { usePrompts } from '../overlay/usePrompts';

interface EquipmentFieldProps {
  projectId: string;
  equipmentId: string | null;
  onChange: (equipmentId: string | null) => void;
}

/** A searchable picker. Draws nothing when the project has no equipment to choose. */
export function EquipmentField({
  projectId,
  equipmentId,
  onChange,
}: EquipmentFieldProps): ReactNode {
  const { t } = useTranslation();
  const { selectOption } = usePrompts();
  const options = (useProjectEquipment(projectId).data ?? [])
    .filter(item => !item.isRetired || item.id === equipmentId)
    .map(item => ({
      value: item.id,
      label: formatEquipmentLabel(item),
      description: item.location,
    }));

  const selectEquipment = async (): Promise<void> => {
    const selectedId = await selectOption<string | null>({
      title: t('equipment.title'),
      options: [{ value: null, label: t('equipment.none') }, ...options],
      selectedValue: equipmentId,
      isSearchable: true,
    });
    if (selectedId !== undefined && selectedId !== equipmentId) {
      onChange(selectedId);
    }
  };

  return (
    options.length > 0 && (
      <SelectField
        label={t('equipment.fieldLabel')}
        placeholder={t('equipment.choose')}
        valueLabel={options.find(option => option.value === equipmentId)?.label ?? null}
        onPress={selectEquipment}
      />
    )
  );
}
