import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Spacing } from '@/constants/layout';
import { useActionList } from '@/hooks/useActionList';
import { ActionList } from './ActionList';
import { ActionListControls } from './ActionListControls';

/** The body of a project's Actions tab. */
export function ProjectActionList({ projectId }: { projectId: string }): ReactNode {
  const list = useActionList({ projectId });
  return (
    <>
      <View style={styles.controls}>
        <ActionListControls list={list} />
      </View>
      <ActionList list={list} fixedProjectId={projectId} />
    </>
  );
}

const styles = StyleSheet.create({
  controls: { gap: Spacing.xs, paddingHorizontal: Spacing.lg, paddingTop: Spacing.md },
});
