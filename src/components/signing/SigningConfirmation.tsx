import CircleCheck from 'lucide-react-native/icons/circle-check';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Spacing } from '@/constants/layout';
import { useCreatedActions } from '@/hooks/useSigning';
import { useSyncState } from '@/hooks/useSync';
import { useStackNavigation } from '@/navigation/Stack';
import type { SigningSubject } from '@/services/signing/signingSubject';
import { ActionCard } from '../actions/ActionCard';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { RecordList } from '../common/RecordList';
import { Row } from '../common/Row';
import { Screen } from '../common/Screen';
import { SectionHeader } from '../common/SectionHeader';

const SYNC_APPEARANCES = {
  local: { tone: 'info', icon: CloudOff },
  synced: { tone: 'success', icon: CloudCheck },
  conflict: { tone: 'danger', icon: TriangleAlert },
} as const;

interface SigningConfirmationProps {
  header: ReactNode;
  subject: SigningSubject;
}

export function SigningConfirmation({ header, subject }: SigningConfirmationProps): ReactNode {
  const { t } = useTranslation();
  const { mode, template, forms, rootSubmissionId } = subject;
  const navigation = useStackNavigation();
  const actions = useCreatedActions(subject);
  const syncState = useSyncState(rootSubmissionId);
  // Items are signed from their parent's screen, and any other form from its own.
  const isOverOwnForm = mode !== 'sign_items';
  const isAwaitingLead = template.requiresCountersign && mode !== 'countersign';

  return (
    <Screen
      header={header}
      footer={
        <Row canWrap>
          {isOverOwnForm && (
            <Button
              label={t('signing.viewForm')}
              variant="secondary"
              onPress={() => navigation.goBack()}
              style={styles.button}
            />
          )}
          <Button
            label={t('common.done')}
            onPress={() => navigation.pop(isOverOwnForm ? 2 : 1)}
            style={styles.wide}
          />
        </Row>
      }
    >
      <RecordList
        data={actions}
        keyExtractor={action => action.id}
        renderItem={({ item }) => <ActionCard action={item} />}
        ListHeaderComponentStyle={styles.listHeader}
        ListHeaderComponent={
          <>
            <EmptyState
              icon={CircleCheck}
              tone="success"
              title={t(`signing.confirmation.${mode}`, { count: forms.length })}
              message={t(
                isAwaitingLead ? 'forms.awaitingCountersignature' : 'signing.confirmation.locked',
              )}
            >
              <Banner {...SYNC_APPEARANCES[syncState]}>
                {t(`signing.syncStates.${syncState}`)}
              </Banner>
            </EmptyState>
            {actions.length > 0 && (
              <SectionHeader title={t('signing.createdActions', { count: actions.length })} />
            )}
          </>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  listHeader: { paddingBottom: Spacing.md },
  button: { flexGrow: 1 },
  wide: { flexGrow: 4 },
});
