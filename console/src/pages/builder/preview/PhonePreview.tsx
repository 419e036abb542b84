import { ActionIcon, Group, Progress, Text } from '@mantine/core';
import type { NestableTemplate } from '@rondel/api-client';
import {
  type Answers,
  calculateProgress,
  getCheckResult,
  listMatchingRules,
  listVisibleSections,
  type TemplateContent,
} from '@rondel/domain';
import { RotateCcw } from 'lucide-react';
import {
  Fragment,
  memo,
  type ReactNode,
  useCallback,
  useDeferredValue,
  useEffect,
  useRef,
  useState,
} from 'react';
import { useTranslation } from 'react-i18next';
import classes from './PhonePreview.module.css';
import { PreviewField } from './PreviewField';
import type { AnswerField } from './PreviewInput';

/** Leaves room for the section title above the selected field. */
const SCROLL_MARGIN_PX = 38;

interface PhonePreviewProps {
  template: TemplateContent;
  selectedFieldId?: string;
  nestableTemplates: Pick<NestableTemplate, 'id' | 'name'>[];
}

/** Visibility, progress, validation and rules come from the functions that the phone runs. */
const PreviewScreen = memo(function PreviewScreen({
  template,
  selectedFieldId,
  nestableTemplates,
}: PhonePreviewProps): ReactNode {
  const { t } = useTranslation();
  const contentRef = useRef<HTMLDivElement>(null);
  const [answers, setAnswers] = useState<Answers>({});
  const answerField = useCallback<AnswerField>(
    (fieldId, value) => setAnswers(current => ({ ...current, [fieldId]: value })),
    [],
  );
  const sections = listVisibleSections(template, answers);
  const isSelectionVisible = sections.some(({ fields }) =>
    fields.some(({ id }) => id === selectedFieldId),
  );

  useEffect(() => {
    const card = contentRef.current?.querySelector<HTMLElement>(
      `[data-field-id="${selectedFieldId}"]`,
    );
    if (card) {
      contentRef.current?.scrollTo({ top: card.offsetTop - SCROLL_MARGIN_PX });
    }
  }, [selectedFieldId, isSelectionVisible]);

  return (
    <section aria-label={t('builder.preview.title')} className={classes.phone}>
      <div className={classes.header}>
        <Group justify="space-between" wrap="nowrap" gap={4}>
          <Text size="sm" fw={600} truncate>
            {template.name}
          </Text>
          <ActionIcon
            size="sm"
            aria-label={t('builder.preview.reset')}
            title={t('builder.preview.reset')}
            onClick={() => setAnswers({})}
          >
            <RotateCcw size={14} />
          </ActionIcon>
        </Group>
        <Text fz={11} c="dimmed">
          {t('builder.preview.notice')}
        </Text>
        <Progress
          mt={8}
          size={4}
          aria-label={t('builder.preview.progress')}
          value={calculateProgress({ template, answers, children: [] })}
        />
      </div>
      <div ref={contentRef} className={classes.content}>
        {sections.length === 0 && (
          <Text fz={13} c="dimmed" ta="center" p="xl">
            {t('builder.preview.empty')}
          </Text>
        )}
        {sections.map(section => (
          <Fragment key={section.id}>
            <p className={classes.sectionTitle}>{section.title}</p>
            {section.fields.map(field => {
              const value = answers[field.id];
              const checkResult = getCheckResult(template, field, value);
              return (
                <PreviewField
                  key={field.id}
                  field={field}
                  value={value}
                  checkResult={checkResult}
                  matchingRules={
                    checkResult === 'failed' ? listMatchingRules(template, field, value) : undefined
                  }
                  nestedTemplateName={
                    nestableTemplates.find(({ id }) => id === field.nestedTemplateId)?.name
                  }
                  onAnswer={answerField}
                />
              );
            })}
          </Fragment>
        ))}
      </div>
    </section>
  );
});

/** Redraws after the rest of the builder, so that a long template does not delay typing. */
export function PhonePreview({ template, ...props }: PhonePreviewProps): ReactNode {
  const deferredTemplate = useDeferredValue(template);
  return <PreviewScreen template={deferredTemplate} {...props} />;
}
