import { formatReference } from '@rondel/domain';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import type { FormDetails } from '@/database/queries/formDetails';
import type { SyncState } from '@/database/queries/syncSummary';
import type { EditedAnswers } from '@/hooks/useAnswerEditor';
import { useSyncState } from '@/hooks/useSync';
import { IconButton } from '../common/IconButton';
import { ScreenHeader } from '../common/ScreenHeader';
import { Breadcrumb } from './Breadcrumb';
import { useFormContext } from './FormContext';
import { useCommandMenu } from './useCommandMenu';
import { useFormCommands } from './useFormCommands';

interface FormHeaderProps {
  details: FormDetails;
  edits: EditedAnswers;
  /** Hidden while the keyboard is open, which leaves a small phone room for the field. */
  children: ReactNode;
}

function getSaveState(
  { unsavedFieldIds, isSaving }: EditedAnswers,
  syncState: SyncState,
): SyncState | 'failed' | 'saving' {
  if (unsavedFieldIds.length > 0) {
    return 'failed';
  }
  return isSaving ? 'saving' : syncState;
}

export function FormHeader({ details, edits, children }: FormHeaderProps): ReactNode {
  const { t } = useTranslation();
  const { submission, template } = details;
  const { canEdit } = useFormContext();
  const syncState = useSyncState(submission.rootSubmissionId);
  const isKeyboardOpen = useKeyboardState(state => state.isVisible);
  const commands = useFormCommands(details);
  const openMenu = useCommandMenu();

  return (
    <ScreenHeader
      title={template.name}
      subtitle={
        canEdit
          ? t(`forms.saveStates.${getSaveState(edits, syncState)}`)
          : t('forms.readOnly', { reference: formatReference(submission.id) })
      }
      actions={
        commands.some(command => command.isAvailable) && (
          <IconButton
            icon={EllipsisVertical}
            accessibilityLabel={t('forms.formOptions')}
            onPress={() => openMenu(template.name, commands)}
          />
        )
      }
    >
      {!isKeyboardOpen && (
        <View>
          <Breadcrumb details={details} />
          {children}
        </View>
      )}
    </ScreenHeader>
  );
}
