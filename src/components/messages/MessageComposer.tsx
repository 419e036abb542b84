import { MAX_TEXT_LENGTH, type MessageTarget } from '@rondel/domain';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { Radius, Spacing, TOUCH_TARGET_SIZE } from '@/constants/layout';
import { FontFamily, MaxTextScale, TextVariants } from '@/constants/typography';
import { useSendMessage } from '@/hooks/useMessages';
import { useCurrentUser, useProjectMembers } from '@/hooks/usePeople';
import { useTextDraft } from '@/hooks/useTextDraft';
import { useTextScale } from '@/hooks/useTextScale';
import { createStyles } from '@/theme/createStyles';
import { useTheme } from '@/theme/ThemeProvider';
import { completeMention, listMentionCandidates, listMentionedUserIds } from '@/utils/mentions';
import { IconTile } from '../common/IconTile';
import { InlineError } from '../common/InlineError';
import { Touchable } from '../common/Touchable';
import { PhotoAccessNotice } from '../media/PhotoAccessNotice';
import { type PhotoSource, usePhotoPicker } from '../media/usePhotoPicker';
import { usePrompts } from '../overlay/usePrompts';
import { DraftPhoto } from './DraftPhoto';
import { MentionPicker } from './MentionPicker';

const INPUT_PADDING = 13;

interface MessageComposerProps {
  projectId: string;
  target: MessageTarget;
  onSend: () => void;
}

export function MessageComposer({ projectId, target, onSend }: MessageComposerProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { selectOption } = usePrompts();
  const picker = usePhotoPicker();
  const user = useCurrentUser();
  const colleagues = useProjectMembers(projectId).filter(({ id }) => id !== user.id);
  const draft = useTextDraft(`message:${target.targetId}:${target.fieldId ?? ''}`);
  const send = useSendMessage(projectId, draft.clearDraft);
  const singleLineHeight =
    TextVariants.cardTitle.lineHeight * useTextScale(MaxTextScale.compact) + 2 * INPUT_PADDING;
  const inputRef = useRef<TextInput>(null);
  const text = draft.text.trim();
  const isTooLong = text.length > MAX_TEXT_LENGTH;
  const isBusy = send.isPending || picker.isImporting;
  const canSend = (text !== '' || draft.photo !== null) && !isTooLong && !isBusy;

  async function attachPhoto(): Promise<void> {
    const source = await selectOption<PhotoSource>({
      title: t('messages.addPhoto'),
      options: [
        { value: 'camera', label: t('media.sources.camera'), leading: <IconTile icon={Camera} /> },
        {
          value: 'gallery',
          label: t('media.sources.gallery'),
          leading: <IconTile icon={Images} />,
        },
      ],
    });
    if (!source) {
      return;
    }
    const [photo] = await (source === 'camera' ? picker.takePhoto() : picker.pickFromGallery(1));
    if (photo) {
      draft.updateDraft({ photo });
    }
  }

  function insertMention(name: string): void {
    draft.updateDraft({ text: completeMention(draft.text, name) });
    inputRef.current?.focus();
  }

  function sendMessage(): void {
    const mentionedUserIds = listMentionedUserIds(text, colleagues);
    onSend();
    send.mutate({ ...target, text, photo: draft.photo, mentionedUserIds });
  }

  return (
    <View style={styles.composer}>
      <MentionPicker
        candidates={listMentionCandidates(draft.text, colleagues)}
        onSelect={insertMention}
      />
      <PhotoAccessNotice source={picker.deniedSource} />
      <DraftPhoto draft={draft} />
      <InlineError message={isTooLong ? t('common.tooLong', { max: MAX_TEXT_LENGTH }) : null} />
      <View style={styles.controls}>
        <Touchable
          aria-label={t('messages.addPhoto')}
          disabled={picker.isImporting || draft.photo !== null}
          onPress={attachPhoto}
          style={[styles.outline, styles.button]}
        >
          <Camera size={20} color={colors.text} />
        </Touchable>
        <View style={[styles.outline, styles.frame]}>
          <TextInput
            ref={inputRef}
            multiline
            aria-label={t('messages.write')}
            placeholder={t('messages.write')}
            placeholderTextColor={colors.mutedText}
            maxFontSizeMultiplier={MaxTextScale.compact}

            value={draft.text}
            onChangeText={typedText => draft.updateDraft({ text: typedText })}
            style={[styles.input, draft.text === '' && { height: singleLineHeight }]}
          />
          <Touchable
            aria-label={t('messages.send')}
            disabled={!canSend}
            onPress={sendMessage}
            style={styles.button}
          >
            <SendHorizontal size={20} color={canSend ? colors.brand : colors.text} />
          </Touchable>
        </View>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  composer: {
    gap: Spacing.sm,
    paddingHorizontal: Spacing.lg,
    paddingTop: Spacing.sm,
    paddingBottom: Spacing.md,
  },
  controls: { flexDirection: 'row', alignItems: 'flex-end', gap: Spacing.sm },
  outline: {
    borderWidth: 1,
    borderColor: colors.strongBorder,
    borderRadius: Radius.sheet,
    backgroundColor: colors.surface,
  },
  button: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  frame: { flex: 1, flexDirection: 'row', alignItems: 'flex-end' },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET_SIZE,
    maxHeight: 120,
    paddingLeft: Spacing.lg,
    paddingTop: INPUT_PADDING,
    paddingBottom: INPUT_PADDING,
    fontFamily: FontFamily.regular,
    fontSize: 16,
    color: colors.text,
  },
}));
