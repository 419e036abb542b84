import type { User } from '@rondel/domain';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { Radius, Spacing, TOUCH_TARGET_SIZE } from '@/constants/layout';
import { createStyles } from '@/theme/createStyles';
import { Avatar } from '../common/Avatar';
import { ListRow } from '../common/ListRow';

const MAX_CANDIDATE_COUNT = 20;

interface MentionPickerProps {
  candidates: User[];
  onSelect: (name: string) => void;
}

export function MentionPicker({ candidates, onSelect }: MentionPickerProps): ReactNode {
  const styles = useStyles();
  if (candidates.length === 0) {
    return null;
  }
  return (
    <ScrollView
      keyboardShouldPersistTaps="always"
      style={styles.picker}
      contentContainerStyle={styles.content}
    >
      {candidates.slice(0, MAX_CANDIDATE_COUNT).map(({ id, displayName }) => (
        <ListRow
          key={id}
          title={displayName}
          leading={<Avatar name={displayName} size={28} />}
          trailing={false}
          onPress={() => onSelect(displayName)}
        />
      ))}
    </ScrollView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  picker: {
    flexGrow: 0,
    // Half of the third row shows that the list scrolls.
    maxHeight: TOUCH_TARGET_SIZE * 2.5,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: Radius.card,
    backgroundColor: colors.surface,
  },
  content: { paddingHorizontal: Spacing.md },
}));
