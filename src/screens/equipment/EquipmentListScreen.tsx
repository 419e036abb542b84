import { type Equipment, filterBySearchText, splitSearchTerms } from '@rondel/domain';
import Wrench from 'lucide-react-native/icons/wrench';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/common/EmptyState';
import { IconTile } from '@/components/common/IconTile';
import { QueryView } from '@/components/common/QueryView';
import { RecordList } from '@/components/common/RecordList';
import { RowCard } from '@/components/common/RowCard';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { SearchField } from '@/components/common/SearchField';
import { Tag } from '@/components/common/Tag';
import { HighlightedText } from '@/components/search/HighlightedText';
import { NoMatch } from '@/components/search/NoMatch';
import { useProjectEquipment } from '@/hooks/useEquipment';
import { useProjectName } from '@/hooks/useProjects';
import type { ScreenProps } from '@/navigation/types';
import { joinLabelParts } from '@/utils/labels';

export function EquipmentListScreen({
  route,
  navigation,
}: ScreenProps<'EquipmentList'>): ReactNode {
  const { t } = useTranslation();
  const { projectId } = route.params;
  const [searchText, setSearchText] = useState('');
  const projectName = useProjectName(projectId);
  const equipmentQuery = useProjectEquipment(projectId);
  const terms = splitSearchTerms(searchText);

  const renderEquipment = ({ id, tag, name, location, isRetired }: Equipment): ReactElement => (
    <RowCard
      leading={<IconTile icon={Wrench} tone={isRetired ? 'neutral' : 'accent'} />}
      title={<HighlightedText text={tag} terms={terms} />}
      subtitle={<HighlightedText text={joinLabelParts([name, location])} terms={terms} />}
      tag={isRetired && <Tag label={t('equipment.retired')} />}
      onPress={() => navigation.navigate('Equipment', { equipmentId: id })}
    />
  );

  return (
    <Screen
      header={
        <ScreenHeader title={t('equipment.title')} subtitle={projectName}>
          <SearchField
            label={t('equipment.search')}
            value={searchText}
            onChangeText={setSearchText}
          />
        </ScreenHeader>
      }
    >
      <QueryView query={equipmentQuery}>
        {items => (
          <RecordList
            data={filterBySearchText(
              items,
              searchText,
              item => `${item.tag} ${item.name} ${item.location}`,
            )}
            keyExtractor={item => item.id}
            renderItem={({ item }) => renderEquipment(item)}
            ListEmptyComponent={
              items.length > 0 ? (
                <NoMatch />
              ) : (
                <EmptyState
                  icon={Wrench}
                  title={t('equipment.emptyTitle')}
                  message={t('equipment.emptyMessage')}
                />
              )
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}
