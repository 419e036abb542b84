import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Spacing } from '@/constants/layout';
import { MaxTextScale } from '@/constants/typography';
import { useCurrentUser } from '@/hooks/usePeople';
import { useNamedRecords } from '@/hooks/useRecord';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { Card } from '../common/Card';
import { Row } from '../common/Row';
import { Tag } from '../common/Tag';

export function IdentityCard(): ReactNode {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const groups = useNamedRecords('groups').filter(({ id }) => user.groupIds.includes(id));
  return (
    <Card style={styles.card}>
      <Row gap="md">
        <Avatar name={user.displayName} size={52} />
        <View style={styles.names}>
          <AppText variant="header" maxFontSizeMultiplier={MaxTextScale.control}>
            {user.displayName}
          </AppText>
          <AppText variant="detail" color="mutedText" maxFontSizeMultiplier={MaxTextScale.control}>
            {user.email}
          </AppText>
        </View>
      </Row>
      <Row canWrap>
        <Tag label={t(`common.roles.${user.role}`)} tone="info" />
        {groups.map(({ id, name }) => (
          <Tag key={id} label={name} icon={UsersRound} />
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: Spacing.md }, names: { flex: 1 } });
