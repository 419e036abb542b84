import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Spacing, TOUCH_TARGET_SIZE } from '@/constants/layout';
import { MaxTextScale } from '@/constants/typography';
import { createStyles } from '@/theme/createStyles';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** `tab` has a large title and no back button. */
  variant?: 'stack' | 'tab';
  /** `IconButton`s at the end of the title row. */
  actions?: ReactNode;
  /** Progress, filters or tabs under the title row. */
  children?: ReactNode;
}

export function ScreenHeader({
  title,
  subtitle,
  variant = 'stack',
  actions,
  children,
}: ScreenHeaderProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const isStack = variant === 'stack';
  return (
    <View style={[styles.header, { paddingTop: insets.top + Spacing.xs }]}>
      <View style={styles.titleRow}>
        {isStack && (
          <IconButton
            icon={ChevronLeft}
            accessibilityLabel={t('common.back')}
            onPress={() => navigation.goBack()}
          />
        )}
        <View style={[styles.titles, isStack && styles.indented]}>
          <AppText
            role="heading"
            variant={isStack ? 'header' : 'title'}
            numberOfLines={2}
            style={styles.title}
            maxFontSizeMultiplier={MaxTextScale.header}
          >
            {title}
          </AppText>
          {subtitle ? (
            <AppText
              variant="detail"
              color="mutedText"
              numberOfLines={1}
              maxFontSizeMultiplier={MaxTextScale.header}
            >
              {subtitle}
            </AppText>
          ) : null}
        </View>
        {actions}
      </View>
      {children}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  header: {
    gap: Spacing.sm,
    paddingHorizontal: Spacing.lg,
    paddingBottom: Spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.surface,
  },
  // An icon button's touch target is wider than its shape; the margin aligns the shape with the content.
  titleRow: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: -Spacing.xs,
  },
  titles: { flex: 1, paddingHorizontal: Spacing.xs },
  // A capital J extends left of its text box, where it would be clipped.
  title: { marginLeft: -Spacing.xs, paddingLeft: Spacing.xs },
  indented: { paddingLeft: Spacing.sm },
}));
