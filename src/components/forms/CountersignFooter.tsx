import CloudDownload from 'lucide-react-native/icons/cloud-download';
import Signature from 'lucide-react-native/icons/signature';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { FormDetails } from '@/database/queries/formDetails';
import { useAreMediaAvailable } from '@/hooks/useMedia';
import { useStackNavigation } from '@/navigation/Stack';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { Row } from '../common/Row';
import { FormMessagesButton } from './FormMessagesButton';
import { useCorrectionPrompts } from './useCorrectionPrompts';

/** A lead's two answers to a submitted form. */
export function CountersignFooter({ details }: { details: FormDetails }): ReactNode {
  const { t } = useTranslation();
  const { submission, descendants } = details;
  const navigation = useStackNavigation();
  const { canCorrect, requestCorrection } = useCorrectionPrompts(details);
  const areMediaAvailable = useAreMediaAvailable(
    [submission, ...descendants].map(form => form.answers),
  );

  return (
    <>
      {!areMediaAvailable && (
        <Banner tone="info" icon={CloudDownload} isPinned>
          {t('common.rejections.media_pending')}
        </Banner>
      )}
      <Row>
        <FormMessagesButton isCompact={canCorrect} style={styles.wide} />
        {canCorrect && (
          <Button
            label={t('forms.correction.request')}
            variant="secondary"
            onPress={requestCorrection}
            style={styles.wide}
          />
        )}
      </Row>
      <Button
        label={t('signing.countersign')}
        icon={Signature}
        isDisabled={!areMediaAvailable}
        onPress={() =>
          navigation.navigate('Signature', { submissionIds: [submission.id], mode: 'countersign' })
        }
      />
    </>
  );
}

const styles = StyleSheet.create({ wide: { flex: 1 } });
