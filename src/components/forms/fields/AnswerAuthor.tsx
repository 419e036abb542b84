import type { EditStamp } from '@rondel/domain';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useFormatters } from '@/hooks/useFormatters';
import { useNow } from '@/hooks/useNow';
import { useUserNames } from '@/hooks/usePeople';
import { AppText } from '../../common/AppText';
import { Avatar } from '../../common/Avatar';
import { Row } from '../../common/Row';

export function AnswerAuthor({ stamp: { authorId, editedAt } }: { stamp: EditStamp }): ReactNode {
  const { createMoment, formatDayTime, formatTime } = useFormatters();
  const now = useNow();
  const name = useUserNames()(authorId);
  const isToday = createMoment(editedAt).isSame(now, 'day');
  return (
    <Row style={styles.shrinkable}>
      <Avatar name={name} />
      <AppText variant="detail" color="mutedText" style={styles.shrinkable}>
        {`${name}, ${isToday ? formatTime(editedAt) : formatDayTime(editedAt, now)}`}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({ shrinkable: { flexShrink: 1 } });
