import Plus from 'lucide-react-native/icons/plus';
import Wrench from 'lucide-react-native/icons/wrench';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { QueryView } from '@/components/common/QueryView';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { SegmentedTabs } from '@/components/common/SegmentedTabs';
import { ReadingList } from '@/components/equipment/ReadingList';
import { WorkSectionList } from '@/components/projects/WorkSectionList';
import { useEquipment, useEquipmentWork } from '@/hooks/useEquipment';
import type { ScreenProps } from '@/navigation/types';
import { formatEquipmentLabel, joinLabelParts } from '@/utils/labels';

const TABS = ['activity', 'readings'] as const;

function ActivityList({ equipmentId }: { equipmentId: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <WorkSectionList
      work={useEquipmentWork(equipmentId)}
      emptyState={
        <EmptyState
          icon={Wrench}
          title={t('equipment.noHistoryTitle')}
          message={t('equipment.noHistoryMessage')}
        />
      }
    />
  );
}

export function EquipmentScreen({ route, navigation }: ScreenProps<'Equipment'>): ReactNode {
  const { t } = useTranslation();
  const { equipmentId } = route.params;
  const [tab, setTab] = useState<(typeof TABS)[number]>('activity');
  const equipmentQuery = useEquipment(equipmentId);
  const equipment = equipmentQuery.data;
  const TabContent = tab === 'activity' ? ActivityList : ReadingList;

  const header = equipment ? (
    <ScreenHeader
      title={formatEquipmentLabel(equipment)}
      subtitle={joinLabelParts([equipment.isRetired && t('equipment.retired'), equipment.location])}
    >
      <SegmentedTabs
        tabs={TABS.map(value => ({ value, label: t(`equipment.${value}`) }))}
        selectedValue={tab}
        onSelect={setTab}
      />
    </ScreenHeader>
  ) : (
    <ScreenHeader title={t('equipment.fieldLabel')} />
  );
  const footer = equipment && !equipment.isRetired && (
    <Button
      label={t('projects.newForm')}
      icon={Plus}
      onPress={() =>
        navigation.push('TemplateChooser', { projectId: equipment.projectId, equipmentId })
      }
    />
  );

  return (
    <Screen header={header} footer={footer}>
      <QueryView query={equipmentQuery}>{() => <TabContent equipmentId={equipmentId} />}</QueryView>
    </Screen>
  );
}
