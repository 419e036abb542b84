import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { Spacing } from '@/constants/layout';
import { MaxTextScale } from '@/constants/typography';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';
import type { MissingMediaStatus } from '@/hooks/useMedia';
import { createStyles } from '@/theme/createStyles';
import { useTheme } from '@/theme/ThemeProvider';
import { AppText } from '../common/AppText';

const ICONS = { uploading: CloudUpload, offline: CloudOff, failed: ImageOff };

export function MediaPlaceholder({ status }: { status: MissingMediaStatus }): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isCompact = useIsCompactLayout();
  if (status === 'loading') {
    return (
      <View style={styles.placeholder}>
        <ActivityIndicator aria-label={t('common.loading')} color={colors.mutedText} />
      </View>
    );
  }
  const Icon = ICONS[status];
  return (
    <View style={styles.placeholder}>
      {!isCompact && <Icon size={20} color={colors.secondaryText} />}
      <AppText
        variant="tag"
        weight="medium"
        color="secondaryText"
        align="center"
        maxFontSizeMultiplier={MaxTextScale.fixed}
      >
        {t(`media.placeholders.${status}`)}
      </AppText>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  placeholder: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: Spacing.xs,
    padding: Spacing.xs,
    backgroundColor: colors.fill,
  },
}));
