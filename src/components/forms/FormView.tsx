import { type FormContent, listVisibleSections } from '@rondel/domain';
import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import type { FormDetails } from '@/database/queries/formDetails';
import type { EditedAnswers } from '@/hooks/useAnswerEditor';
import { useCurrentUser } from '@/hooks/usePeople';
import { ActionCard } from '../actions/ActionCard';
import { RecordList } from '../common/RecordList';
import { Screen } from '../common/Screen';
import { SectionHeader } from '../common/SectionHeader';
import { SignatureList } from '../signing/SignatureList';
import { FieldCard } from './fields/FieldCard';
import { useFormContext } from './FormContext';
import { FormFooter } from './FormFooter';
import { FormHeader } from './FormHeader';
import { FormProgress } from './FormProgress';
import { buildActionRows, buildFieldRows, findLastEditedFieldId, type FormRow } from './formRows';
import { FormSummary } from './FormSummary';
import { PinnedNotices } from './PinnedNotices';
import { SectionPills } from './SectionPills';
import { useFormScroll } from './useFormScroll';
import { useSubmitForm } from './useSubmitForm';

/** From the caret to the keyboard: the rest of the input, and two lines of error text. */
const KEYBOARD_CLEARANCE = 72;

function FormScrollView(props: ScrollViewProps): ReactNode {
  // A jump to a field dismisses the keyboard, and scrolling back as it hides would undo the jump.
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      disableScrollOnKeyboardHide
      {...props}
    />
  );
}

interface FormViewProps {
  details: FormDetails;
  edits: EditedAnswers;
  requestedFieldId: string | undefined;
}

export function FormView({ details, edits, requestedFieldId }: FormViewProps): ReactNode {
  const { t } = useTranslation();
  const { submission, template, children, actions } = details;
  const { canEdit } = useFormContext();
  const answers = canEdit ? edits.answers : submission.answers;
  const form: FormContent = { template, answers, children };
  const sections = useMemo(() => listVisibleSections(template, answers), [template, answers]);
  const rows = useMemo(
    () => [
      ...buildActionRows(canEdit ? [] : actions, t('forms.actions')),
      ...buildFieldRows(sections),
    ],
    [actions, canEdit, sections, t],
  );
  const userId = useCurrentUser().id;
  const [resumedFieldId] = useState(() =>
    canEdit ? findLastEditedFieldId(submission, children, userId) : undefined,
  );
  const scroll = useFormScroll(rows, { requestedFieldId, resumedFieldId });
  const { submitForm, isSubmitAttempted } = useSubmitForm(
    submission,
    form,
    edits,
    scroll.jumpToField,
  );
  const isDraft = submission.status === 'draft';

  function renderRow({ item: row }: { item: FormRow }): ReactElement {
    switch (row.kind) {
      case 'heading':
        return <SectionHeader title={row.title} count={row.count} />;
      case 'action':
        return <ActionCard action={row.action} />;
      case 'field':
        return (
          <FieldCard
            field={row.field}
            value={answers[row.field.id]}
            stamp={submission.editStamps[row.field.id]}
            isUnsaved={edits.unsavedFieldIds.includes(row.field.id)}
            isHighlighted={row.field.id === scroll.highlightedFieldId}
            isSubmitAttempted={isSubmitAttempted}
          />
        );
    }
  }

  return (
    <Screen
      avoidsKeyboard={false}
      header={
        <FormHeader details={details} edits={edits}>
          {isDraft && (
            <FormProgress form={form} sections={sections} onJumpToNext={scroll.jumpToNextField} />
          )}
          <SectionPills
            sections={sections}
            countedForm={isDraft ? form : null}
            currentSectionId={scroll.currentSectionId}
            onSelect={scroll.jumpToSection}
          />
        </FormHeader>
      }
      footer={<FormFooter details={details} answers={answers} onSubmit={submitForm} />}
    >
      <PinnedNotices details={details} unsavedCount={edits.unsavedFieldIds.length} />
      <RecordList
        {...scroll.listProps}
        testID="form-fields"
        data={rows}
        keyExtractor={row => row.key}
        getItemType={row => (row.kind === 'field' ? row.field.type : row.kind)}
        renderItem={renderRow}
        renderScrollComponent={FormScrollView}
        keyboardDismissMode="interactive"
        maintainVisibleContentPosition={{ disabled: !canEdit }}
        ListHeaderComponent={<FormSummary details={details} />}
        ListFooterComponent={<SignatureList signatures={details.signatures} />}
      />
    </Screen>
  );
}
