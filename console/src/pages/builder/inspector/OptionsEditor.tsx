import { CloseButton, Input, Stack, TextInput } from '@mantine/core';
import {
  type Field,
  MAX_NAME_LENGTH,
  MAX_OPTION_COUNT,
  renameOption,
  updateFields,
} from '@rondel/domain';
import { type ClipboardEvent, type ReactNode, useRef } from 'react';
import { flushSync } from 'react-dom';
import { useTranslation } from 'react-i18next';
import { AddButton } from '../AddButton';
import { useBuilder } from '../BuilderContext';
import { useProblemMessages } from './useProblemMessages';

export function OptionsEditor({ field }: { field: Field }): ReactNode {
  const { t } = useTranslation();
  const { editDraft } = useBuilder();
  const listRef = useRef<HTMLDivElement>(null);
  const error = useProblemMessages({ fieldId: field.id })(
    'no_options',
    'blank_option',
    'duplicate_option',
  );
  const options = field.options ?? [];

  function setOptions(nextOptions: string[]): void {
    editDraft(draft => updateFields(draft, [field.id], { options: nextOptions }));
  }

  function insertOption(index: number): void {
    flushSync(() => setOptions(options.toSpliced(index, 0, '')));
    listRef.current?.querySelectorAll('input')[index]?.focus();
  }

  function pasteLines(event: ClipboardEvent, index: number): void {
    const lines = event.clipboardData
      .getData('text')
      .split('\n')
      .map(line => line.trim())
      .filter(Boolean);
    if (lines.length > 1) {
      event.preventDefault();
      setOptions(options.toSpliced(index + 1, 0, ...lines).filter(Boolean));
    }
  }

  return (
    <Stack ref={listRef} gap={6} role="group" aria-label={t('builder.options.title')}>
      <div>
        <Input.Label labelElement="div">{t('builder.options.title')}</Input.Label>
        <Input.Description>{t('builder.options.description')}</Input.Description>
      </div>
      {options.map((option, index) => (
        <TextInput
          key={index}
          aria-label={t('builder.options.label', { position: index + 1 })}
          maxLength={MAX_NAME_LENGTH}
          value={option}
          onChange={({ target: { value } }) =>
            editDraft(
              draft => renameOption(draft, field.id, index, value),
              `${field.id}.options.${index}`,
            )
          }
          onKeyDown={({ key }) => key === 'Enter' && insertOption(index + 1)}
          onPaste={event => pasteLines(event, index)}
          rightSection={
            <CloseButton
              size="sm"
              aria-label={t('builder.options.remove', { position: index + 1 })}
              onClick={() => setOptions(options.toSpliced(index, 1))}
            />
          }
        />
      ))}
      {error && <Input.Error>{error}</Input.Error>}
      <AddButton
        disabled={options.length >= MAX_OPTION_COUNT}
        onClick={() => insertOption(options.length)}
      >
        {t('builder.options.add')}
      </AddButton>
    </Stack>
  );
}
