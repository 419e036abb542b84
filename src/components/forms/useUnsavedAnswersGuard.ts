import { usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useStackNavigation } from '@/navigation/Stack';
import { usePrompts } from '../overlay/usePrompts';

/** Asks before the user leaves a form with answers whose write failed. */
export function useUnsavedAnswersGuard(unsavedCount: number): void {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { askConfirmation } = usePrompts();
  usePreventRemove(unsavedCount > 0, async ({ data }) => {
    const isConfirmed = await askConfirmation({
      title: t('forms.unsaved.title', { count: unsavedCount }),
      message: t('forms.unsaved.leaveMessage'),
      confirmLabel: t('forms.unsaved.leave'),
      isDestructive: true,
    });
    if (isConfirmed) {
      navigation.dispatch(data.action);
    }
  });
}
