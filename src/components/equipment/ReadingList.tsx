import ChartLine from 'lucide-react-native/icons/chart-line';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Spacing } from '@/constants/layout';
import type { ReadingSeries } from '@/database/queries/readings';
import { useReadingSeries } from '@/hooks/useEquipment';
import { useFormatters } from '@/hooks/useFormatters';
import { useStackNavigation } from '@/navigation/Stack';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { EmptyState } from '../common/EmptyState';
import { ListRow } from '../common/ListRow';
import { QueryView } from '../common/QueryView';
import { RecordList } from '../common/RecordList';
import { Row } from '../common/Row';
import { Tag } from '../common/Tag';
import { ReadingChart } from './ReadingChart';

function ReadingCard({ series }: { series: ReadingSeries }): ReactNode {
  const { t } = useTranslation();
  const { formatAnswer, formatDate } = useFormatters();
  const navigation = useStackNavigation();
  const { field, readings } = series;
  const values = readings.map(reading => reading.value);
  const [oldest] = readings;
  const newest = readings.at(-1);
  if (!oldest || !newest) {
    return null;
  }
  return (
    <Card style={styles.card}>
      <View>
        <Row isSpread canWrap>
          <AppText variant="cardTitle" style={styles.label}>
            {field.label}
          </AppText>
          <AppText variant="heading" tone={newest.isFailing ? 'danger' : undefined}>
            {formatAnswer(field, newest.value)}
          </AppText>
        </Row>
        <AppText variant="detail" color="mutedText">
          {series.templateName}
        </AppText>
      </View>
      {newest.isFailing && (
        <Row>
          <Tag tone="danger" icon={TriangleAlert} label={t('equipment.failingReading')} />
        </Row>
      )}
      {readings.length === 1 ? (
        <AppText variant="detail" color="mutedText">
          {formatDate(newest.takenAt)}
        </AppText>
      ) : (
        <>
          <ReadingChart series={series} />
          <Row isSpread canWrap>
            <AppText variant="detail" color="mutedText">
              {formatDate(oldest.takenAt)}
            </AppText>
            <AppText variant="detail" color="mutedText">
              {formatDate(newest.takenAt)}
            </AppText>
          </Row>
          <AppText variant="detail" weight="medium" color="secondaryText">
            {t('equipment.readingRange', {
              lowest: formatAnswer(field, Math.min(...values)),
              highest: formatAnswer(field, Math.max(...values)),
            })}
          </AppText>
        </>
      )}
      <ListRow
        title={t('equipment.openLatestForm')}
        onPress={() =>
          navigation.push('Form', { submissionId: newest.submissionId, fieldId: field.id })
        }
      />
    </Card>
  );
}

export function ReadingList({ equipmentId }: { equipmentId: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <QueryView query={useReadingSeries(equipmentId)}>
      {seriesList => (
        <RecordList
          data={seriesList}
          keyExtractor={series => series.key}
          renderItem={({ item }) => <ReadingCard series={item} />}
          ListEmptyComponent={
            <EmptyState
              icon={ChartLine}
              title={t('equipment.noReadingsTitle')}
              message={t('equipment.noReadingsMessage')}
            />
          }
        />
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: Spacing.xs },
  label: { flexShrink: 1 },
});
