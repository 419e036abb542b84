import { findField } from '@rondel/domain';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Spacing, TOUCH_TARGET_SIZE } from '@/constants/layout';
import { MaxTextScale } from '@/constants/typography';
import type { FormDetails } from '@/database/queries/formDetails';
import { useTheme } from '@/theme/ThemeProvider';
import { AppText } from '../common/AppText';
import { Row } from '../common/Row';
import { Touchable } from '../common/Touchable';
import { useOpenForm } from './useOpenForm';

/** Draws nothing for a top-level form. */
export function Breadcrumb({ details }: { details: FormDetails }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const openForm = useOpenForm();
  const { submission, ancestors, siblings, templates } = details;
  const parentTemplate = templates[ancestors.at(-1)?.templateId ?? ''];
  if (!parentTemplate) {
    return null;
  }
  const itemNumber = siblings.findIndex(({ id }) => id === submission.id) + 1;

  return (
    <Row gap="xs" role="navigation" aria-label={t('forms.breadcrumb')} style={styles.row}>
      {ancestors.map(ancestor => (
        <Fragment key={ancestor.id}>
          <Touchable onPress={() => openForm(ancestor.id)} style={styles.link}>
            <AppText
              variant="detail"
              weight="medium"
              color="brand"
              numberOfLines={1}
              maxFontSizeMultiplier={MaxTextScale.compact}
            >
              {templates[ancestor.templateId]?.name}
            </AppText>
          </Touchable>
          <ChevronRight size={14} color={colors.mutedText} />
        </Fragment>
      ))}
      <AppText
        variant="detail"
        weight="semibold"
        numberOfLines={1}
        maxFontSizeMultiplier={MaxTextScale.compact}
        style={styles.current}
      >
        {itemNumber > 0
          ? t('forms.items.position', { number: itemNumber, total: siblings.length })
          : findField(parentTemplate, submission.parentFieldId ?? '')?.label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { marginVertical: -Spacing.sm },
  link: { flexShrink: 1, minHeight: TOUCH_TARGET_SIZE, justifyContent: 'center' },
  current: { maxWidth: '45%' },
});
