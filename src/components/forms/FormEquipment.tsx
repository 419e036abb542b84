import ChartLine from 'lucide-react-native/icons/chart-line';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Spacing } from '@/constants/layout';
import { useEquipment } from '@/hooks/useEquipment';
import { useFormChanges } from '@/hooks/useFormChanges';
import { useLocalMutation } from '@/hooks/useLocalMutation';
import { useStackNavigation } from '@/navigation/Stack';
import { formatEquipmentLabel } from '@/utils/labels';
import { Card } from '../common/Card';
import { IconButton } from '../common/IconButton';
import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';
import { Row } from '../common/Row';
import { EquipmentField } from '../equipment/EquipmentField';
import { useFormContext } from './FormContext';

/** The equipment picker of an editable form, and the link to the chosen equipment's page. */
export function FormEquipment({ equipmentId }: { equipmentId: string | null }): ReactNode {
  const { t } = useTranslation();
  const { projectId, submissionId, canEdit } = useFormContext();
  const navigation = useStackNavigation();
  const equipment = useEquipment(equipmentId).data;
  const setEquipment = useLocalMutation(useFormChanges(projectId, submissionId).setEquipment);
  const picker = (
    <EquipmentField
      projectId={projectId}
      equipmentId={equipmentId}
      onChange={setEquipment.mutate}
    />
  );
  if (!equipment) {
    return canEdit && picker;
  }

  const openEquipment = (): void => navigation.push('Equipment', { equipmentId: equipment.id });
  return canEdit ? (
    <Row gap="xs" style={styles.pickerRow}>
      <View style={styles.picker}>{picker}</View>
      <IconButton
        icon={ChartLine}
        variant="outlined"
        accessibilityLabel={t('forms.openEquipment')}
        onPress={openEquipment}
      />
    </Row>
  ) : (
    <Card style={styles.card}>
      <ListRow
        title={formatEquipmentLabel(equipment)}
        subtitle={equipment.location}
        leading={<IconTile icon={Wrench} />}
        onPress={openEquipment}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  pickerRow: { alignItems: 'flex-end' },
  picker: { flex: 1 },
  card: { paddingVertical: Spacing.sm },
});
