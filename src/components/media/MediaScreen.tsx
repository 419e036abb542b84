import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Spacing } from '@/constants/layout';
import { MaxTextScale } from '@/constants/typography';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { Row } from '../common/Row';
import { useBackButton } from '../overlay/useBackButton';

interface MediaScreenProps {
  title: string;
  /** Called by the close button and by Android's back button. */
  onClose: () => void;
  /** `IconButton`s at the end of the title row. */
  actions?: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
}

/** The layout of a `fullScreen` overlay: the camera, the photo viewer and the mark-up editor. */
export function MediaScreen({
  title,
  onClose,
  actions,
  footer,
  children,
}: MediaScreenProps): ReactNode {
  const { t } = useTranslation();
  const { top, right, bottom, left } = useSafeAreaInsets();
  useBackButton(onClose);
  return (
    <View
      style={[
        styles.screen,
        { paddingTop: top, paddingRight: right, paddingBottom: bottom, paddingLeft: left },
      ]}
    >
      <Row gap="xs" style={styles.header}>
        <IconButton icon={X} accessibilityLabel={t('common.close')} onPress={onClose} />
        <AppText
          role="heading"
          aria-live="polite"
          variant="header"
          numberOfLines={1}
          maxFontSizeMultiplier={MaxTextScale.header}
          style={styles.title}
        >
          {title}
        </AppText>
        {actions}
      </Row>
      <View style={styles.body}>{children}</View>
      <View style={styles.footer}>{footer}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: { paddingHorizontal: Spacing.md, paddingTop: Spacing.xs, paddingBottom: Spacing.sm },
  title: { flex: 1, paddingLeft: Spacing.xs },
  body: { flex: 1, overflow: 'hidden' },
  footer: { gap: Spacing.md, paddingHorizontal: Spacing.lg, paddingVertical: Spacing.md },
});
