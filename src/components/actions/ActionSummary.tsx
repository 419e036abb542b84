import { type ActionItem, isActionOpen } from '@rondel/domain';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Spacing } from '@/constants/layout';
import { useThread } from '@/hooks/useMessages';
import { useUserNames } from '@/hooks/usePeople';
import { useSyncState } from '@/hooks/useSync';
import { useStackNavigation } from '@/navigation/Stack';
import { AppText } from '../common/AppText';
import { Banner } from '../common/Banner';
import { Row } from '../common/Row';
import { SectionHeader } from '../common/SectionHeader';
import { SyncTag } from '../common/SyncTag';
import { ActionAssignment } from './ActionAssignment';
import { ActionSourceCard } from './ActionSourceCard';
import { ActionStepper } from './ActionStepper';
import { ActionDueTag, ActionStatusTag } from './ActionTags';

/** Repeats the lead's reason, which a long thread would push out of view. */
function ReopenReason({ actionId }: { actionId: string }): ReactNode {
  const { t } = useTranslation();
  const getUserName = useUserNames();
  const { query } = useThread({ targetType: 'action', targetId: actionId, fieldId: null });
  const message = query.data?.items.filter(item => item.newStatus === 'reopened').at(-1)?.message;
  return (
    message && (
      <Banner
        tone="warning"
        icon={RotateCcw}
        title={t('actions.reopenedBy', { name: getUserName(message.authorId) })}
      >
        {message.text}
      </Banner>
    )
  );
}

/** Everything above an action's messages. */
export function ActionSummary({ action }: { action: ActionItem }): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const syncState = useSyncState(action.id);
  return (
    <View style={styles.summary}>
      {syncState === 'conflict' && (
        <Banner
          tone="danger"
          icon={TriangleAlert}
          onPress={() => navigation.navigate('SyncIssues')}
        >
          {t('actions.changeRejected')}
        </Banner>
      )}
      <Row canWrap>
        <ActionStatusTag status={action.status} />
        {isActionOpen(action) && <ActionDueTag action={action} />}
        <SyncTag syncState={syncState} />
      </Row>
      <AppText role="heading" variant="heading">
        {action.title}
      </AppText>
      <ActionStepper status={action.status} />
      {action.status === 'reopened' && <ReopenReason actionId={action.id} />}
      <ActionSourceCard action={action} />
      <ActionAssignment action={action} />
      <SectionHeader title={t('messages.title')} />
    </View>
  );
}

const styles = StyleSheet.create({ summary: { gap: Spacing.md, paddingBottom: Spacing.md } });
