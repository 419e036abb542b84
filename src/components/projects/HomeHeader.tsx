import type { ReactNode } from 'react';
import { Image, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Radius, Spacing } from '@/constants/layout';
import { MaxTextScale } from '@/constants/typography';
import { useMediaUri } from '@/hooks/useMedia';
import { useOrganisation } from '@/hooks/usePeople';
import { createStyles } from '@/theme/createStyles';
import { BellButton } from '../alerts/BellButton';
import { AppText } from '../common/AppText';
import { Row } from '../common/Row';
import { SyncPill } from './SyncPill';

function OrganisationLogo({ mediaId }: { mediaId: string }): ReactNode {
  const styles = useStyles();
  const logo = useMediaUri(mediaId, 'logo');
  return (
    logo.status === 'ready' && (
      <View aria-hidden testID="organisation-logo" style={styles.logoFrame}>
        <Image source={{ uri: logo.uri }} resizeMode="contain" style={styles.logo} />
      </View>
    )
  );
}

export function HomeHeader(): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const organisation = useOrganisation();
  return (
    <Row gap="xs" style={[styles.header, { paddingTop: insets.top + Spacing.xs }]}>
      {organisation?.logoMediaId ? <OrganisationLogo mediaId={organisation.logoMediaId} /> : null}
      <View style={styles.titles}>
        <View style={styles.rule}>
          <AppText
            role="heading"
            variant="cardTitle"
            weight="bold"
            allowFontScaling={false}
            style={styles.wordmark}
          >
            RONDEL
          </AppText>
        </View>
        <AppText
          variant="detail"
          color="mutedText"
          numberOfLines={1}
          maxFontSizeMultiplier={MaxTextScale.compact}
        >
          {organisation?.name}
        </AppText>
      </View>
      <SyncPill />
      <BellButton variant="outlined" />
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  header: { paddingLeft: Spacing.lg, paddingRight: Spacing.md, paddingBottom: Spacing.sm },
  logoFrame: {
    marginRight: Spacing.xs,
    padding: 2,
    borderRadius: Radius.input,
    backgroundColor: colors.paper,
  },
  logo: { width: 36, height: 36 },
  titles: { flex: 1, minWidth: 96, gap: 2 },
  rule: { alignSelf: 'flex-start', borderBottomWidth: 1, borderBottomColor: colors.text },
  wordmark: { letterSpacing: 4 },
}));
