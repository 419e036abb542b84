import MessagesSquare from 'lucide-react-native/icons/messages-square';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { useMessageCounts } from '@/hooks/useMessages';
import { useStackNavigation } from '@/navigation/Stack';
import { Button } from '../common/Button';
import { IconButton } from '../common/IconButton';
import { useFormContext } from './FormContext';

interface FormMessagesButtonProps {
  /** Shows only the icon, for a footer with two other buttons. */
  isCompact?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function FormMessagesButton({ isCompact, style }: FormMessagesButtonProps): ReactNode {
  const { t } = useTranslation();
  const { submissionId } = useFormContext();
  const navigation = useStackNavigation();
  const { totalCount } = useMessageCounts(submissionId);
  const label = t('forms.messages', { count: totalCount });
  const openMessages = (): void =>
    navigation.push('Messages', {
      targetType: 'submission',
      targetId: submissionId,
      fieldId: null,
    });

  return isCompact ? (
    <IconButton
      icon={MessagesSquare}
      accessibilityLabel={label}
      badgeCount={totalCount}
      onPress={openMessages}
    />
  ) : (
    <Button
      label={label}
      variant="secondary"
      icon={MessagesSquare}
      onPress={openMessages}
      style={style}
    />
  );
}
