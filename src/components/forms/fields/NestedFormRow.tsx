import {
  countFailedChecks,
  countProgress,
  type FormContent,
  listVisibleFields,
  type Submission,
} from '@rondel/domain';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Layers from 'lucide-react-native/icons/layers';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Radius, Spacing } from '@/constants/layout';
import { useEquipment } from '@/hooks/useEquipment';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';
import { useUserNames } from '@/hooks/usePeople';
import { createStyles } from '@/theme/createStyles';
import { useTheme } from '@/theme/ThemeProvider';
import { joinLabelParts } from '@/utils/labels';
import { AppText } from '../../common/AppText';
import { IconTile } from '../../common/IconTile';
import { Row } from '../../common/Row';
import { Touchable } from '../../common/Touchable';
import { SubmissionStatusTag } from '../../submissions/SubmissionStatusTag';

interface NestedFormRowProps {
  title: string;
  /** Both are null for a nested form that nobody has started. */
  item: Submission | null;
  content: FormContent | null;
  onPress: () => void;
}

function useStatusText({ item, content }: NestedFormRowProps): string {
  const { t } = useTranslation();
  const getUserName = useUserNames();
  if (!item || !content) {
    return t('forms.nested.notStarted');
  }
  if (item.signedBy !== null) {
    const count = countFailedChecks(item);
    return count > 0 ? t('forms.nested.failedChecks', { count }) : getUserName(item.signedBy);
  }
  const counts = countProgress(listVisibleFields(content.template, content.answers), content);
  return counts.requiredCount === 0
    ? t('forms.nested.notSigned')
    : t('forms.nested.progress', { ...counts });
}

export function NestedFormRow(props: NestedFormRowProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const isCompact = useIsCompactLayout();
  const { title, item, onPress } = props;
  const equipment = useEquipment(item?.equipmentId ?? null).data;
  const statusText = useStatusText(props);
  const tone = item && countFailedChecks(item) > 0 ? 'danger' : undefined;

  return (
    <Touchable testID="nested-form" onPress={onPress} style={styles.row}>
      {!isCompact && <IconTile icon={Layers} tone={tone} />}
      <Row gap="xs" isSpread canWrap style={styles.content}>
        <View style={styles.text}>
          <AppText weight="semibold">{joinLabelParts([title, equipment?.tag])}</AppText>
          <AppText variant="detail" color="mutedText" tone={tone}>
            {statusText}
          </AppText>
        </View>
        {item && <SubmissionStatusTag submission={item} />}
      </Row>
      <ChevronRight size={18} color={colors.mutedText} />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: Spacing.sm,
    padding: Spacing.md,
    paddingRight: Spacing.sm,
    borderWidth: 1,
    borderColor: colors.strongBorder,
    borderRadius: Radius.input,
  },
  content: { flex: 1 },
  text: { flexShrink: 1 },
}));
