import { getPhotos, isBlank, isSignatureAnswer } from '@rondel/domain';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Eraser from 'lucide-react-native/icons/eraser';
import Flag from 'lucide-react-native/icons/flag';
import MessageSquare from 'lucide-react-native/icons/message-square';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';
import { useMessageCounts } from '@/hooks/useMessages';
import { useStackNavigation } from '@/navigation/Stack';
import { AppText } from '../../common/AppText';
import { IconButton } from '../../common/IconButton';
import { usePrompts } from '../../overlay/usePrompts';
import { useFormContext } from '../FormContext';
import { type Command, useCommandMenu } from '../useCommandMenu';
import type { AnswerProps } from './AnswerProps';

/** French puts a space before these marks, and a line must not break there. */
const SPACE_BEFORE_PUNCTUATION_PATTERN = / (?=[?!:;])/g;

function FieldButtons({ field, value }: AnswerProps): ReactNode {
  const { t } = useTranslation();
  const { projectId, submissionId, equipmentId, canEdit, isReadOnly, editor } = useFormContext();
  const navigation = useStackNavigation();
  const { askConfirmation } = usePrompts();
  const openMenu = useCommandMenu();
  const messageCount = useMessageCounts(submissionId).countsByFieldId[field.id] ?? 0;
  const isCompact = useIsCompactLayout();
  // Without its own button, the thread opens from the menu.
  const hasMessageButton = messageCount > 0 || isReadOnly || (canEdit && !isCompact);

  function openMessages(): void {
    navigation.push('Messages', { targetType: 'field', targetId: submissionId, fieldId: field.id });
  }

  async function clearAnswer(): Promise<void> {
    const hasMedia = isSignatureAnswer(value) || getPhotos(value).length > 0;
    const confirmation = {
      title: t('fields.clear'),
      message: t('fields.clearMessage', { label: field.label }),
      confirmLabel: t('common.clear'),
      isDestructive: true,
    };
    if (!hasMedia || (await askConfirmation(confirmation))) {
      await editor.setAnswer(field.id, null);
    }
  }

  const commands: Command[] = [
    {
      label: t('messages.write'),
      icon: MessageSquare,
      isAvailable: !hasMessageButton,
      run: openMessages,
    },
    {
      label: t('fields.raiseAction'),
      icon: Flag,
      isAvailable: true,
      run: () =>
        navigation.push('NewAction', {
          projectId,
          sourceSubmissionId: submissionId,
          sourceFieldId: field.id,
          equipmentId: equipmentId ?? undefined,
        }),
    },
    {
      label: t('fields.clear'),
      icon: Eraser,
      isAvailable: canEdit && !isBlank(value),
      run: clearAnswer,
    },
  ];

  return (
    <View style={styles.buttons}>
      {hasMessageButton && (
        <IconButton
          icon={MessageSquare}
          variant="plain"
          accessibilityLabel={t('fields.messages', { label: field.label, count: messageCount })}
          badgeCount={messageCount}
          onPress={openMessages}
        />
      )}
      {!isReadOnly && (
        <IconButton
          icon={EllipsisVertical}
          variant="plain"
          accessibilityLabel={t('fields.options', { label: field.label })}
          onPress={() => openMenu(field.label, commands)}
        />
      )}
    </View>
  );
}

export function FieldHeading({ field, value }: AnswerProps): ReactNode {
  const { t } = useTranslation();
  const { canEdit, isRemote } = useFormContext();
  const isMarkedRequired = canEdit && field.required;
  return (
    <View style={styles.heading}>
      <AppText
        variant={canEdit ? 'cardTitle' : 'body'}
        weight="medium"
        color={canEdit ? 'text' : 'secondaryText'}
        accessibilityHint={isMarkedRequired ? t('fields.required') : undefined}
        style={styles.label}
      >
        {field.label.replace(SPACE_BEFORE_PUNCTUATION_PATTERN, '\u00A0')}
        {isMarkedRequired && (
          <AppText variant="cardTitle" tone="danger">
            {'\u00A0*'}
          </AppText>
        )}
      </AppText>
      {!isRemote && <FieldButtons field={field} value={value} />}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'flex-start' },
  label: { flex: 1 },
  // The touch targets extend into the card's padding, so their icons align with the label's first line.
  buttons: { flexDirection: 'row', marginVertical: -13, marginRight: -16, marginLeft: -6 },
});
