import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Spacing } from '@/constants/layout';
import { AppText } from '../common/AppText';

export function StepIntroduction({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactNode {
  return (
    <View style={styles.introduction}>
      <AppText role="heading" variant="header">
        {title}
      </AppText>
      <AppText color="secondaryText">{children}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({ introduction: { gap: Spacing.xs } });
