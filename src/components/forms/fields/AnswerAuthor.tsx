import type { EditStamp } from '@rondel/domain';
import type { ReactNode } from 'react';
import { useFormatters } from '@/hooks/useFormatters';
import { useNow } from '@/hooks/useNow';
import { useUserNames } from '@/hooks/usePeople';
import { AvatarLabel } from '../../common/AvatarLabel';

export function AnswerAuthor({ stamp: { authorId, editedAt } }: { stamp: EditStamp }): ReactNode {
  const { formatRecentTime } = useFormatters();
  const now = useNow();
  const name = useUserNames()(authorId);
  return <AvatarLabel personName={name} label={`${name}, ${formatRecentTime(editedAt, now)}`} />;
}
