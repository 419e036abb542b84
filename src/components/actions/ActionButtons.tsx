import { type ActionItem, listAvailableStatuses } from '@rondel/domain';
import Check from 'lucide-react-native/icons/check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Lock from 'lucide-react-native/icons/lock';
import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useTransitionAction } from '@/hooks/useActionChanges';
import { usePrincipal } from '@/hooks/usePeople';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { Row } from '../common/Row';
import { useOverlays } from '../overlay/OverlayContext';
import { type ExplainedStatus, TransitionForm } from './TransitionForm';

/** The next steps that the user may take on an unverified action, or who takes them instead. */
export function ActionButtons({ action }: { action: ActionItem }): ReactNode {
  const { t } = useTranslation();
  const { showOverlay } = useOverlays();
  const transition = useTransitionAction(action);
  const statuses = listAvailableStatuses(action, usePrincipal());

  function askExplanation(status: ExplainedStatus): Promise<void> {
    return showOverlay({
      title: t(`actions.transitions.${status}.title`),
      ignoresBackdrop: true,
      renderContent: close => (
        <TransitionForm action={action} status={status} onSaved={() => close()} />
      ),
    });
  }

  if (statuses.length === 0) {
    return action.status === 'done' ? (
      <Banner tone="info" icon={Hourglass} isPinned>
        {t('actions.awaitingVerification')}
      </Banner>
    ) : (
      <Banner tone="neutral" icon={Lock} isPinned>
        {t('actions.bystanderNotice')}
      </Banner>
    );
  }
  if (statuses.includes('verified')) {
    return (
      <Row canWrap>
        <Button
          label={t('actions.reopen')}
          icon={RotateCcw}
          variant="secondary"
          onPress={() => askExplanation('reopened')}
          style={styles.button}
        />
        <Button
          label={t('actions.verify')}
          icon={Check}
          isLoading={transition.isPending}
          onPress={() => transition.mutate({ status: 'verified' })}
          style={styles.wideButton}
        />
      </Row>
    );
  }
  const canStart = statuses.includes('in_progress');
  return (
    <Row canWrap>
      <Button
        label={t('actions.markDone')}
        icon={Check}
        variant={canStart ? 'secondary' : 'primary'}
        onPress={() => askExplanation('done')}
        style={styles.button}
      />
      {canStart && (
        <Button
          label={t('actions.start')}
          icon={Play}
          isLoading={transition.isPending}
          onPress={() => transition.mutate({ status: 'in_progress' })}
          style={styles.wideButton}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, flexShrink: 1 },
  wideButton: { flexGrow: 4, flexShrink: 1 },
});
