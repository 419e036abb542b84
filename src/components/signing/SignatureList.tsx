import type { Signature } from '@rondel/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Spacing } from '@/constants/layout';
import { useFormatters } from '@/hooks/useFormatters';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { SectionHeader } from '../common/SectionHeader';
import { SignatureImage } from '../media/SignatureImage';

/** Draws nothing for an unsigned form. */
export function SignatureList({ signatures }: { signatures: Signature[] }): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  if (signatures.length === 0) {
    return null;
  }
  return (
    <View style={styles.list}>
      <SectionHeader title={t('signing.signatures')} />
      {signatures.map(({ id, mediaId, userName, userRole, role, signedAt }) => (
        <Card key={id}>
          <SignatureImage mediaId={mediaId} name={userName} />
          <View>
            <AppText variant="cardTitle">
              {t(`signing.signedBy.${role}`, { name: userName })}
            </AppText>
            <AppText variant="detail" color="mutedText">
              {`${t(`common.roles.${userRole}`)} · ${formatDateTime(signedAt)}`}
            </AppText>
          </View>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ list: { gap: Spacing.md, paddingTop: Spacing.md } });
