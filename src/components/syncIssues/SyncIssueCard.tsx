import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { SyncIssue } from '@/database/queries/syncIssues';
import { useStackNavigation } from '@/navigation/Stack';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Row } from '../common/Row';
import { ChangeIssueDetails, UploadIssueDetails } from './SyncIssueDetails';

interface SyncIssueCardProps {
  issue: SyncIssue;
  onRetry: () => void;
  onDismiss: () => void;
}

export function SyncIssueCard({ issue, onRetry, onDismiss }: SyncIssueCardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { target } = issue;
  return (
    <Card>
      {issue.kind === 'change' ? (
        <ChangeIssueDetails issue={issue} />
      ) : (
        <UploadIssueDetails issue={issue} />
      )}
      {issue.canRetry && <Button label={t('common.tryAgain')} icon={RotateCw} onPress={onRetry} />}
      <Row canWrap>
        {target?.targetType === 'action' && (
          <Button
            label={t('syncIssues.openAction')}
            variant="secondary"
            onPress={() => navigation.push('Action', { actionId: target.targetId })}
            style={styles.button}
          />
        )}
        {target?.targetType === 'submission' && (
          <Button
            label={t('actions.openForm')}
            variant="secondary"
            onPress={() => navigation.push('Form', { submissionId: target.targetId })}
            style={styles.button}
          />
        )}
        <Button
          label={t('syncIssues.dismiss')}
          variant="secondary"
          onPress={onDismiss}
          style={styles.button}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, flexShrink: 1 } });
