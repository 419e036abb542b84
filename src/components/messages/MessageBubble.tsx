import Clock from 'lucide-react-native/icons/clock';
import CornerDownRight from 'lucide-react-native/icons/corner-down-right';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Radius, Spacing } from '@/constants/layout';
import { useFormatters } from '@/hooks/useFormatters';
import { useNow } from '@/hooks/useNow';
import { useCurrentUser, useUserNames } from '@/hooks/usePeople';
import { useSyncState } from '@/hooks/useSync';
import { useStackNavigation } from '@/navigation/Stack';
import { createStyles } from '@/theme/createStyles';
import type { ThreadItem } from '@/utils/buildThread';
import { splitMentions } from '@/utils/mentions';
import { ActionStatusTag } from '../actions/ActionTags';
import { AppText } from '../common/AppText';
import { AvatarLabel } from '../common/AvatarLabel';
import { Banner } from '../common/Banner';
import { IconLabel } from '../common/IconLabel';
import { Row } from '../common/Row';
import { Touchable } from '../common/Touchable';
import { MediaImage } from '../media/MediaImage';
import { usePhotoViewer } from '../media/usePhotoViewer';

const PHOTO_WIDTH = 200;
/** A taller photo is cropped. */
const MIN_PHOTO_ASPECT_RATIO = 3 / 4;

export const MessageBubble = memo(function MessageBubble({
  item,
}: {
  item: ThreadItem;
}): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { formatRecentTime } = useFormatters();
  const now = useNow();
  const getUserName = useUserNames();
  const openViewer = usePhotoViewer();
  const { id, authorId, text, photo, mentionedUserIds, createdAt } = item.message;
  const isMine = useCurrentUser().id === authorId;
  const isQueued = [useSyncState(id), useSyncState(photo?.mediaId ?? id)].includes('local');
  const time = formatRecentTime(createdAt, now);
  const authorName = getUserName(authorId);
  const color = isMine ? 'onPrimary' : 'text';
  const statusTag = item.newStatus && <ActionStatusTag status={item.newStatus} isPast />;

  return (
    <View style={[styles.message, isMine ? styles.ownMessage : styles.otherMessage]}>
      {!isMine && (
        <Row canWrap>
          <AvatarLabel personName={authorName} label={`${authorName} · ${time}`} />
          {statusTag}
        </Row>
      )}
      {item.fieldLabel !== null && <IconLabel icon={CornerDownRight} label={item.fieldLabel} />}
      {text !== '' && (
        <View style={[styles.bubble, isMine ? styles.ownBubble : styles.otherBubble]}>
          <AppText selectable color={color}>
            {splitMentions(text, mentionedUserIds.map(getUserName)).map((segment, index) =>
              segment.isMention ? (
                <AppText key={index} weight="bold" color={color}>
                  {segment.text}
                </AppText>
              ) : (
                segment.text
              ),
            )}
          </AppText>
        </View>
      )}
      {photo && (
        <Touchable
          aria-label={t('messages.openPhoto')}
          onPress={() => openViewer({ photos: [photo] })}
        >
          <MediaImage
            photo={photo}
            style={[
              styles.photo,
              { aspectRatio: Math.max(MIN_PHOTO_ASPECT_RATIO, photo.width / photo.height) },
            ]}
          />
        </Touchable>
      )}
      {isMine && !item.isRejected && (
        <Row>
          {statusTag}
          {isQueued ? (
            <IconLabel icon={Clock} label={t('messages.queued')} />
          ) : (
            <AppText variant="detail" color="mutedText">
              {time}
            </AppText>
          )}
        </Row>
      )}
      {item.isRejected && (
        <View style={styles.rejection}>
          <Banner
            tone="danger"
            icon={TriangleAlert}
            onPress={() => navigation.navigate('SyncIssues')}
          >
            {t('messages.rejected')}
          </Banner>
        </View>
      )}
    </View>
  );
});

const useStyles = createStyles(({ colors }) => ({
  message: { gap: Spacing.xs },
  ownMessage: { alignItems: 'flex-end', paddingLeft: '14%' },
  otherMessage: { alignItems: 'flex-start', paddingRight: '8%' },
  bubble: {
    maxWidth: '100%',
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderWidth: 1,
    borderRadius: Radius.dialog,
  },
  ownBubble: {
    borderBottomRightRadius: Radius.tag,
    borderColor: colors.primary,
    backgroundColor: colors.primary,
  },
  otherBubble: {
    borderTopLeftRadius: Radius.tag,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  photo: { width: PHOTO_WIDTH, borderRadius: Radius.dialog },
  rejection: { alignSelf: 'stretch' },
}));
