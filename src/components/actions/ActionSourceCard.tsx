import { type ActionItem, getPhotos, type SourceAnswer } from '@rondel/domain';
import FileCheck from 'lucide-react-native/icons/file-check';
import X from 'lucide-react-native/icons/x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Spacing } from '@/constants/layout';
import { useEquipment } from '@/hooks/useEquipment';
import { useFormatters } from '@/hooks/useFormatters';
import { useUserNames } from '@/hooks/usePeople';
import { useIsLargeText } from '@/hooks/useTextScale';
import { useStackNavigation } from '@/navigation/Stack';
import { createStyles } from '@/theme/createStyles';
import { useTheme } from '@/theme/ThemeProvider';
import { formatEquipmentLabel } from '@/utils/labels';
import { AppText } from '../common/AppText';
import { Banner } from '../common/Banner';
import { Card } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { Row } from '../common/Row';
import { Tag } from '../common/Tag';
import { PhotoGrid } from '../media/PhotoGrid';

function SourceAnswerSection({ sourceAnswer }: { sourceAnswer: SourceAnswer }): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatAnswer } = useFormatters();
  const getUserName = useUserNames();
  const isLargeText = useIsLargeText();
  const { fieldLabel, fieldType, unit, value, authorId, differsFromForm } = sourceAnswer;
  const answer = formatAnswer({ type: fieldType, unit: unit ?? undefined }, value);
  const { isFailing = true } = sourceAnswer;
  const isYesOrNo = fieldType === 'ternary' && (value === 'yes' || value === 'no');
  const isShownAsTag = isFailing && (isYesOrNo || typeof value === 'number');
  return (
    <View style={styles.answer}>
      <AppText role="heading" variant="overline" color="mutedText">
        {t('actions.sourceAnswer')}
      </AppText>
      <Row isSpread canWrap>
        <AppText weight="medium" style={[styles.label, isLargeText && styles.fullWidth]}>
          {fieldLabel}
        </AppText>
        {isShownAsTag && (
          <Tag label={answer} tone="danger" icon={value === 'no' ? X : TriangleAlert} />
        )}
      </Row>
      {!isShownAsTag && (
        <AppText selectable color="secondaryText">
          {answer}
        </AppText>
      )}
      <PhotoGrid photos={getPhotos(value)} />
      {differsFromForm && (
        <Banner tone="warning" icon={TriangleAlert} title={t('actions.differsTitle')}>
          {t('actions.differsMessage', { name: getUserName(authorId) })}
        </Banner>
      )}
    </View>
  );
}

/** The answer behind an action, with links to its form and its equipment. */
export function ActionSourceCard({ action }: { action: ActionItem }): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useStackNavigation();
  const equipment = useEquipment(action.equipmentId).data;
  const { sourceAnswer, sourceSubmissionId: submissionId, sourceFieldId } = action;
  if (!sourceAnswer && !submissionId && !equipment) {
    return null;
  }
  return (
    <Card style={styles.card}>
      {sourceAnswer && <SourceAnswerSection sourceAnswer={sourceAnswer} />}
      {submissionId !== null && (
        <ListRow
          title={sourceAnswer?.templateName ?? t('actions.openForm')}
          leading={<FileCheck size={18} color={colors.text} />}
          onPress={() =>
            navigation.push('Form', { submissionId, fieldId: sourceFieldId ?? undefined })
          }
        />
      )}
      {equipment && (
        <ListRow
          title={formatEquipmentLabel(equipment)}
          leading={<Wrench size={18} color={colors.text} />}
          onPress={() => navigation.push('Equipment', { equipmentId: equipment.id })}
        />
      )}
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { gap: 0, paddingVertical: 0 },
  answer: {
    gap: Spacing.sm,
    paddingTop: Spacing.lg,
    paddingBottom: Spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  label: { flexGrow: 1, flexShrink: 1, flexBasis: '60%' },
  fullWidth: { flexBasis: '100%' },
}));
