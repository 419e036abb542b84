import { type Answers, canCountersign } from '@rondel/domain';
import RotateCcwClock from 'lucide-react-native/icons/rotate-ccw-clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { FormDetails } from '@/database/queries/formDetails';
import { usePrincipal } from '@/hooks/usePeople';
import { useStackNavigation } from '@/navigation/Stack';
import { Button } from '../common/Button';
import { Row } from '../common/Row';
import { useIsImportingPhoto } from '../media/usePhotoPicker';
import { CountersignFooter } from './CountersignFooter';
import { useFormContext } from './FormContext';
import { FormMessagesButton } from './FormMessagesButton';
import { NextItemButton } from './NextItemButton';

interface FormFooterProps {
  details: FormDetails;
  /** The answers on screen. */
  answers: Answers;
  onSubmit: () => void;
}

export function FormFooter({ details, answers, onSubmit }: FormFooterProps): ReactNode {
  const { t } = useTranslation();
  const { submission, siblings } = details;
  const { canEdit, isReadOnly, isRemote } = useFormContext();
  const navigation = useStackNavigation();
  const principal = usePrincipal();
  const isImportingPhoto = useIsImportingPhoto();

  if (canEdit) {
    const isItem = siblings.length > 0;
    return (
      <Row canWrap>
        <FormMessagesButton isCompact={isItem} style={styles.wide} />
        <Button
          label={t('forms.submit')}
          variant={isItem ? 'secondary' : 'primary'}
          isDisabled={isImportingPhoto}
          onPress={onSubmit}
          style={styles.main}
        />
        {isItem && <NextItemButton details={details} answers={answers} style={styles.main} />}
      </Row>
    );
  }
  if (!isReadOnly && canCountersign(submission, principal)) {
    return <CountersignFooter details={details} />;
  }
  return (
    <Row canWrap>
      {!isRemote && <FormMessagesButton style={styles.wide} />}
      <Button
        label={t('forms.history')}
        variant="secondary"
        icon={RotateCcwClock}
        onPress={() =>
          navigation.push('History', { entityType: 'submission', entityId: submission.id })
        }
        style={styles.wide}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ wide: { flexGrow: 1 }, main: { flexGrow: 8 } });
