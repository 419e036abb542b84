import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Spacing } from '@/constants/layout';
import { MaxTextScale } from '@/constants/typography';
import { useTheme } from '@/theme/ThemeProvider';
import { IconButton } from './IconButton';
import { TextField } from './TextField';

interface SearchFieldProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  autoFocus?: boolean;
}

export function SearchField(props: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <TextField
      {...props}
      isLabelHidden
      placeholder={props.label}
      maxFontSizeMultiplier={MaxTextScale.fixed}
      autoCorrect={false}
      autoCapitalize="none"
      enterKeyHint="search"
      leading={<Search size={18} color={colors.mutedText} />}
      trailing={
        props.value !== '' && (
          <View style={styles.clearButton}>
            <IconButton
              icon={X}
              variant="plain"
              accessibilityLabel={t('common.clear')}
              onPress={() => props.onChangeText('')}
            />
          </View>
        )
      }
    />
  );
}

const styles = StyleSheet.create({ clearButton: { marginRight: -Spacing.lg } });
