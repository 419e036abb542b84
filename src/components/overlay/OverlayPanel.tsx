import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Duration, Radius, Spacing, TOUCH_TARGET_SIZE } from '@/constants/layout';
import { MaxTextScale } from '@/constants/typography';
import { createStyles } from '@/theme/createStyles';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { Row } from '../common/Row';
import type { OverlayOptions } from './OverlayContext';
import { SlideIn } from './SlideIn';
import { useBackButton } from './useBackButton';

export interface OverlayPanelProps extends Omit<OverlayOptions<unknown>, 'renderContent'> {
  children: ReactNode;
  isTopmost: boolean;
  onDismiss: () => void;
}

export function OverlayPanel({
  title,
  presentation = 'sheet',
  ignoresBackdrop,
  children,
  isTopmost,
  onDismiss,
}: OverlayPanelProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isDialog = presentation === 'dialog';

  useBackButton(onDismiss);

  return (
    <View aria-hidden={!isTopmost} style={styles.scrim}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={isDialog ? 0 : -insets.bottom}
        style={[
          styles.layout,
          isDialog && styles.centered,
          { paddingTop: insets.top + Spacing.xxl },
        ]}
      >
        <Pressable
          accessible={false}
          focusable={false}
          onPress={ignoresBackdrop ? Keyboard.dismiss : onDismiss}
          style={StyleSheet.absoluteFill}
        />
        <SlideIn
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={onDismiss}
          distance={isDialog ? 12 : 80}
          durationMs={Duration.sheetMs}
          style={[styles.panel, isDialog && styles.dialog, presentation === 'list' && styles.tall]}
        >
          <Row style={styles.titleRow}>
            <AppText
              role="heading"
              variant="header"
              numberOfLines={3}
              maxFontSizeMultiplier={MaxTextScale.control}
              style={styles.title}
            >
              {title}
            </AppText>
            {!isDialog && (
              <IconButton icon={X} accessibilityLabel={t('common.close')} onPress={onDismiss} />
            )}
          </Row>
          {presentation === 'list' ? (
            children
          ) : (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[
                styles.content,
                { paddingBottom: Spacing.lg + (isDialog ? 0 : insets.bottom) },
              ]}
            >
              {children}
            </ScrollView>
          )}
        </SlideIn>
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  scrim: { position: 'absolute', inset: 0, overflow: 'hidden', backgroundColor: colors.scrim },
  layout: { flex: 1, justifyContent: 'flex-end' },
  centered: { justifyContent: 'center' },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: Radius.sheet,
    borderTopRightRadius: Radius.sheet,
    backgroundColor: colors.surface,
  },
  dialog: {
    margin: Spacing.xl,
    padding: Spacing.xs,
    borderRadius: Radius.dialog,
    borderTopLeftRadius: Radius.dialog,
    borderTopRightRadius: Radius.dialog,
  },
  tall: { flex: 1 },
  titleRow: {
    minHeight: TOUCH_TARGET_SIZE,
    paddingLeft: Spacing.lg,
    paddingRight: Spacing.md,
    paddingTop: Spacing.md,
    paddingBottom: Spacing.xs,
  },
  title: { flex: 1 },
  content: { gap: Spacing.md, paddingHorizontal: Spacing.lg, paddingTop: Spacing.xs },
}));
