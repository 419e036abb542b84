import { ActionIcon, Group, Progress, Text } from '@mantine/core';
import type { NestableTemplate } from '@rondel/api-client';
import {
  type Answers,
  calculateProgress,
  type Field,
  getCheckResult,
  listMatchingRules,
  listVisibleSections,
  type TemplateContent,
} from '@rondel/domain';
import { RotateCcw } from 'lucide-react';
import { memo, type ReactNode, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import classes from './PhonePreview.module.css';
import { PreviewField } from './PreviewField';
import type { AnswerField } from './PreviewInput';
import { PreviewList } from './PreviewList';

interface PhonePreviewProps {
  template: TemplateContent;
  selectedFieldId?: string;
  nestableTemplates: Pick<NestableTemplate, 'id' | 'name'>[];
}

/** Visibility, progress, validation and rules come from the functions that the phone runs. */
export const PhonePreview = memo(function PhonePreview({
  template,
  selectedFieldId,
  nestableTemplates,
}: PhonePreviewProps): ReactNode {
  const { t } = useTranslation();
  const [answers, setAnswers] = useState<Answers>({});
  const answerField = useCallback<AnswerField>(
    (fieldId, value) => setAnswers(current => ({ ...current, [fieldId]: value })),
    [],
  );

  function renderField(field: Field): ReactNode {
    const value = answers[field.id];
    const checkResult = getCheckResult(template, field, value);
    return (
      <PreviewField
        field={field}
        value={value}
        checkResult={checkResult}
        matchingRules={
          checkResult === 'failed' ? listMatchingRules(template, field, value) : undefined
        }
        nestedTemplateName={nestableTemplates.find(({ id }) => id === field.nestedTemplateId)?.name}
        onAnswer={answerField}
      />
    );
  }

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
      <PreviewList
        sections={listVisibleSections(template, answers)}
        selectedFieldId={selectedFieldId}
        renderField={renderField}
      />
    </section>
  );
});
