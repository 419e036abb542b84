import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Spacing } from '@/constants/layout';
import { useActionList } from '@/hooks/useActionList';
import { useStackNavigation } from '@/navigation/Stack';
import { Button } from '../common/Button';
import { Screen } from '../common/Screen';
import { ActionList } from './ActionList';
import { ActionListControls } from './ActionListControls';

/** The body of a project's Actions tab. */
export function ProjectActionList({ projectId }: { projectId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const list = useActionList({ projectId });
  return (
    <Screen
      header={
        <View style={styles.controls}>
          <ActionListControls list={list} />
        </View>
      }
      footer={
        <Button
          label={t('actions.newAction')}
          icon={Plus}
          onPress={() => navigation.navigate('NewAction', { projectId })}
        />
      }
    >
      <ActionList list={list} fixedProjectId={projectId} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { gap: Spacing.xs, paddingHorizontal: Spacing.lg, paddingTop: Spacing.md },
});
