import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Spacing } from '@/constants/layout';
import { useActionList } from '@/hooks/useActionList';
import { ActionList } from './ActionList';
import { ActionListControls } from './ActionListControls';

/** The body of a project's Actions tab. Its controls scroll, since the project's header is tall. */
export function ProjectActionList({ projectId }: { projectId: string }): ReactNode {
  const list = useActionList({ projectId });
  const controls = (
    <View style={styles.controls}>
      <ActionListControls list={list} />
    </View>
  );
  return <ActionList list={list} fixedProjectId={projectId} header={controls} />;
}

const styles = StyleSheet.create({ controls: { gap: Spacing.xs, paddingBottom: Spacing.sm } });
