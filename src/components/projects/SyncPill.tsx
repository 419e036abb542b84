import type { Tone } from '@rondel/domain';
import type { LucideIcon } from 'lucide-react-native';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Radius, Spacing, TOUCH_TARGET_SIZE } from '@/constants/layout';
import { MaxTextScale } from '@/constants/typography';
import { useSyncStatus, useSyncSummary } from '@/hooks/useSync';
import { useStackNavigation } from '@/navigation/Stack';
import type { SyncStatus } from '@/stores/syncStatusStore';
import { createStyles } from '@/theme/createStyles';
import { useTheme } from '@/theme/ThemeProvider';
import { AppText } from '../common/AppText';
import { Row } from '../common/Row';
import { Touchable } from '../common/Touchable';

/** A narrower screen, or larger text, shows the pending count without its word. */
const MIN_FULL_LABEL_SCREEN_WIDTH = 370;

type PillState = 'synced' | 'syncing' | 'waiting' | 'offline' | 'attention';

const APPEARANCES: Record<PillState, { tone: Tone; icon: LucideIcon }> = {
  synced: { tone: 'success', icon: CloudCheck },
  syncing: { tone: 'info', icon: RefreshCw },
  waiting: { tone: 'warning', icon: CloudUpload },
  offline: { tone: 'neutral', icon: CloudOff },
  attention: { tone: 'danger', icon: TriangleAlert },
};

function getPillState(status: SyncStatus, pendingCount: number, rejectedCount: number): PillState {
  if (rejectedCount > 0) {
    return 'attention';
  }
  if (!status.isOnline) {
    return 'offline';
  }
  if (status.isSyncing || status.isUploading) {
    return 'syncing';
  }
  const isUpToDate =
    pendingCount === 0 && status.syncFailingSince === null && status.lastSyncAt !== null;
  return isUpToDate ? 'synced' : 'waiting';
}

/** Opens the rejected items when there are any, and otherwise the sync details in Profile. */
export function SyncPill(): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useStackNavigation();
  const {
    pendingChangeCount = 0,
    pendingUploadCount = 0,
    rejectedCount = 0,
  } = useSyncSummary().data ?? {};
  const pendingCount = pendingChangeCount + pendingUploadCount;
  const state = useSyncStatus(status => getPillState(status, pendingCount, rejectedCount));
  const { tone, icon: Icon } = APPEARANCES[state];
  const stateLabel = t(`projects.sync.${state}`);
  const fullLabel =
    pendingCount > 0
      ? t('projects.sync.pending', { state: stateLabel, count: pendingCount })
      : stateLabel;
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width / fontScale < MIN_FULL_LABEL_SCREEN_WIDTH;

  const openDetails = (): void =>
    state === 'attention'
      ? navigation.navigate('SyncIssues')
      : navigation.navigate('Tabs', { screen: 'Profile' });

  return (
    <Touchable
      testID="sync-pill"
      aria-label={fullLabel}
      onPress={openDetails}
      style={styles.target}
    >
      <Row gap="xs" style={styles.pill}>
        <View>
          <Icon size={14} color={colors.tones[tone].text} />
        </View>
        <AppText
          variant="tag"
          color="secondaryText"
          maxFontSizeMultiplier={MaxTextScale.compact}
          style={styles.label}
        >
          {isNarrow && pendingCount > 0 ? `${stateLabel} (${pendingCount})` : fullLabel}
        </AppText>
      </Row>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  target: { flexShrink: 1, minHeight: TOUCH_TARGET_SIZE, justifyContent: 'center' },
  pill: {
    minHeight: 32,
    paddingHorizontal: 10,
    paddingVertical: Spacing.xs,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: Radius.dialog,
    backgroundColor: colors.surface,
  },
  label: { flexShrink: 1 },
}));
