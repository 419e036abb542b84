import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from './AppText';
import { Avatar } from './Avatar';
import { Row } from './Row';

interface AvatarLabelProps {
  /** Null draws no avatar. */
  personName: string | null;
  label: string | undefined;
}

/** A muted line of detail after a person's avatar. */
export function AvatarLabel({ personName, label }: AvatarLabelProps): ReactNode {
  return (
    <Row style={styles.shrinkable}>
      {personName !== null && <Avatar name={personName} />}
      <AppText variant="detail" color="mutedText" style={styles.shrinkable}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({ shrinkable: { flexShrink: 1 } });
