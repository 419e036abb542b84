import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { MaxTextScale } from '@/constants/typography';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { type Option, OptionList } from './OptionList';
import { useOverlays } from './OverlayContext';
import { TextPrompt, type TextPromptProps } from './TextPrompt';

const MAX_OPTIONS_WITHOUT_SEARCH = 8;

interface ConfirmationOptions {
  title: string;
  message: string;
  confirmLabel: string;
  isDestructive?: boolean;
}

interface SelectionOptions<Value> {
  title: string;
  options: Option<Value>[];
  selectedValue?: Value;
  isSearchable?: boolean;
}

export interface Prompts {
  askConfirmation: (options: ConfirmationOptions) => Promise<boolean>;
  /** Resolves to undefined when the user dismisses the sheet. */
  selectOption: <Value extends string | null>(
    options: SelectionOptions<Value>,
  ) => Promise<Value | undefined>;
  /** Resolves to whether the text was saved. */
  askText: (options: { title: string } & Omit<TextPromptProps, 'onSaved'>) => Promise<boolean>;
}

export function usePrompts(): Prompts {
  const { t } = useTranslation();
  const { showOverlay } = useOverlays();

  return useMemo(
    (): Prompts => ({
      askConfirmation: ({ title, message, confirmLabel, isDestructive }) =>
        showOverlay<true>({
          title,
          presentation: 'dialog',
          renderContent: close => (
            <>
              <AppText color="secondaryText" maxFontSizeMultiplier={MaxTextScale.control}>
                {message}
              </AppText>
              <Button
                label={confirmLabel}
                variant={isDestructive ? 'danger' : 'primary'}
                onPress={() => close(true)}
              />
              <Button label={t('common.cancel')} variant="secondary" onPress={() => close()} />
            </>
          ),
        }).then(Boolean),

      selectOption: <Value extends string | null>({
        title,
        options,
        selectedValue,
        isSearchable = options.length > MAX_OPTIONS_WITHOUT_SEARCH,
      }: SelectionOptions<Value>) =>
        showOverlay<Value>({
          title,
          presentation: isSearchable ? 'list' : 'sheet',
          renderContent: close => (
            <OptionList
              options={options}
              selectedValue={selectedValue}
              isSearchable={isSearchable}
              onSelect={close}
            />
          ),
        }),

      askText: ({ title, ...promptProps }) =>
        showOverlay<true>({
          title,
          ignoresBackdrop: true,
          renderContent: close => <TextPrompt {...promptProps} onSaved={() => close(true)} />,
        }).then(Boolean),
    }),
    [showOverlay, t],
  );
}
