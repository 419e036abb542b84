import { useDebouncedValue, useDisclosure } from '@mantine/hooks';
import type { NestableTemplate, Template } from '@rondel/api-client';
import {
  listFields,
  listTemplateProblems,
  type TemplateContent,
  type TemplateProblem,
  type TemplateProblemCode,
} from '@rondel/domain';
import { type ReactNode, useLayoutEffect, useMemo, useState, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { Page } from '@console/components/Page';
import { TemplateStatusTag } from '@console/pages/templates/TemplateStatusTag';
import classes from './Builder.module.css';
import { BuilderContext, type Selection } from './BuilderContext';
import { BuilderToolbar } from './BuilderToolbar';
import { DraftSaver } from './draft/DraftSaver';
import { LeaveGuard } from './draft/LeaveGuard';
import { SaveAlert } from './draft/SaveAlert';
import { useDraftHistory } from './draft/useDraftHistory';
import { Inspector } from './inspector/Inspector';
import { Outline } from './outline/Outline';
import { PhonePreview } from './preview/PhonePreview';
import { ProblemList } from './ProblemList';
import { PublishDialog } from './PublishDialog';
import { RetiredAlert } from './RetiredAlert';

/** Mistakes, as opposed to content that is not finished yet. */
const IMMEDIATE_PROBLEM_CODES: TemplateProblemCode[] = [
  'min_above_max',
  'duplicate_option',
  'condition_not_on_earlier_field',
];

/** The preview and the problem check read every field, so they wait for a pause in typing. */
const PREVIEW_DEBOUNCE_MS = 200;

function listProblems(
  draft: TemplateContent,
  nestableTemplates: NestableTemplate[],
): TemplateProblem[] {
  const published = nestableTemplates.filter(({ latestVersion }) => latestVersion !== null);
  return listTemplateProblems(draft, new Set(published.map(({ id }) => id)));
}

interface BuilderProps {
  initialTemplate: Template;
  nestableTemplates: NestableTemplate[];
}

export function Builder({ initialTemplate, nestableTemplates }: BuilderProps): ReactNode {
  const { t } = useTranslation();
  const [saver] = useState(() => new DraftSaver(initialTemplate));
  const saveState = useSyncExternalStore(saver.subscribe, saver.getState);
  const history = useDraftHistory(initialTemplate.draft, saver.initialDraft);
  const { draft, editDraft } = history;
  const [selection, setSelection] = useState<Selection>({ fieldId: listFields(draft)[0]?.id });
  const [showsAllProblems, setShowsAllProblems] = useState(false);
  const [isPublishOpen, publishDialog] = useDisclosure();

  useLayoutEffect(() => saver.setDraft(draft), [saver, draft]);

  const [debouncedDraft] = useDebouncedValue(draft, PREVIEW_DEBOUNCE_MS);
  const allProblems = useMemo(
    () => listProblems(debouncedDraft, nestableTemplates),
    [debouncedDraft, nestableTemplates],
  );
  const problems = allProblems.filter(
    ({ code }) => showsAllProblems || IMMEDIATE_PROBLEM_CODES.includes(code),
  );

  async function startPublication(): Promise<void> {
    const [firstProblem] = listProblems(draft, nestableTemplates);
    setShowsAllProblems(firstProblem !== undefined);
    if (firstProblem) {
      setSelection(firstProblem);
    } else if (await saver.flushEdits()) {
      publishDialog.open();
    }
  }

  const { template, status, error } = saveState;
  return (
    <BuilderContext
      value={{ draft, editDraft, selection, setSelection, problems, nestableTemplates }}
    >
      <Page
        title={draft.name}
        parent={{ label: t('common.navigation.templates'), to: '/templates' }}
        status={<TemplateStatusTag template={template} />}
        actions={
          <BuilderToolbar saveState={saveState} history={history} onPublish={startPublication} />
        }
      >
        {status === 'failed' && (
          <div className={classes.saveAlert}>
            <SaveAlert saver={saver} error={error} />
          </div>
        )}
        {template.retiredAt && (
          <RetiredAlert
            templateId={template.id}
            onRestored={restored => saver.setTemplate(restored)}
          />
        )}
        {showsAllProblems && problems.length > 0 && <ProblemList />}
        <div className={classes.columns}>
          <Outline />
          <div className={classes.inspector}>
            <Inspector />
          </div>
          <div className={classes.preview}>
            <PhonePreview
              template={debouncedDraft}
              selectedFieldId={selection.fieldId}
              nestableTemplates={nestableTemplates}
            />
          </div>
        </div>
      </Page>
      {isPublishOpen && (
        <PublishDialog
          template={template}
          onPublished={published => saver.setTemplate(published)}
          onClose={publishDialog.close}
        />
      )}
      <LeaveGuard saver={saver} status={status} />
    </BuilderContext>
  );
}
