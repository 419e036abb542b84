import { Text, TextInput } from '@mantine/core';
import {
  type AnswerValue,
  type Field,
  formatAnswer,
  type getCheckResult,
  isBlank,
  type OptionalAnswer,
  parseNumberAnswer,
  TERNARY_VALUES,
} from '@rondel/domain';
import { Camera, Check, Image, Layers, type LucideIcon, Plus, Signature, X } from 'lucide-react';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '@console/hooks/useFormatters';
import classes from './PhonePreview.module.css';

const RESULT_ICONS = { passed: Check, failed: X };

export type AnswerField = (fieldId: string, value: AnswerValue) => void;

export interface PreviewInputProps {
  field: Field;
  value: OptionalAnswer;
  checkResult: ReturnType<typeof getCheckResult>;
  nestedTemplateName?: string;
  onAnswer: AnswerField;
}

function OptionButtons({ field, value, checkResult, onAnswer }: PreviewInputProps): ReactNode {
  const { locale } = useFormatters();
  const options =
    field.type === 'ternary'
      ? TERNARY_VALUES
      : [...new Set(field.options)].filter(option => !isBlank(option));
  const ResultIcon = checkResult && RESULT_ICONS[checkResult];
  return (
    <div className={classes.buttons}>
      {options.map(option => (
        <button
          key={option}
          type="button"
          className={classes.answerButton}
          aria-pressed={option === value}
          data-result={checkResult}
          onClick={() => onAnswer(field.id, option === value ? '' : option)}
        >
          {option === value && ResultIcon && <ResultIcon size={14} />}
          {formatAnswer(field, option, locale)}
        </button>
      ))}
    </div>
  );
}

function NumberAnswerInput({ field, value, onAnswer }: PreviewInputProps): ReactNode {
  const { locale } = useFormatters();
  // The input is mounted again whenever it scrolls back into view.
  const [text, setText] = useState(() => formatAnswer({ type: 'number' }, value, locale));
  return (
    <TextInput
      aria-label={field.label}
      rightSection={
        field.unit && (
          <Text fz={12} px={8} truncate>
            {field.unit}
          </Text>
        )
      }
      rightSectionWidth={field.unit ? 56 : undefined}
      value={isBlank(value) ? '' : text}
      onChange={({ target }) => {
        setText(target.value);
        onAnswer(field.id, parseNumberAnswer(target.value) ?? '');
      }}
    />
  );
}

/** A control that needs the phone: it is drawn, and cannot be used. */
function StaticButton({ icon: Icon, label }: { icon: LucideIcon; label: string }): ReactNode {
  return (
    <span className={classes.answerButton}>
      <Icon size={15} />
      {label}
    </span>
  );
}

export function PreviewInput(props: PreviewInputProps): ReactNode {
  const { t } = useTranslation();
  const { field, value, nestedTemplateName, onAnswer } = props;
  switch (field.type) {
    case 'ternary':
    case 'choice':
      return <OptionButtons {...props} />;
    case 'number':
      return <NumberAnswerInput {...props} />;
    case 'text':
    case 'date':
      return (
        <TextInput
          aria-label={field.label}
          type={field.type}
          value={typeof value === 'string' ? value : ''}
          onChange={({ target }) => onAnswer(field.id, target.value)}
        />
      );
    case 'photo':
      return (
        <div className={classes.buttons}>
          <StaticButton icon={Camera} label={t('builder.preview.camera')} />
          <StaticButton icon={Image} label={t('builder.preview.gallery')} />
        </div>
      );
    case 'signature':
      return <StaticButton icon={Signature} label={t('builder.preview.sign')} />;
    case 'nested':
      return (
        <>
          <StaticButton
            icon={Layers}
            label={nestedTemplateName ?? t('builder.fieldTypes.nested')}
          />
          {field.isRepeating && <StaticButton icon={Plus} label={t('builder.preview.addItem')} />}
        </>
      );
  }
}
