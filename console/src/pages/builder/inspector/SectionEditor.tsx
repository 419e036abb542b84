import { TextInput } from '@mantine/core';
import { listFields, MAX_NAME_LENGTH, type Section, updateSection } from '@rondel/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Panel } from '@console/components/Panel';
import { useBuilder } from '../BuilderContext';
import { useProblemMessages } from './useProblemMessages';
import { VisibilityEditor } from './VisibilityEditor';

export function SectionEditor({ section }: { section: Section }): ReactNode {
  const { t } = useTranslation();
  const { draft, editDraft } = useBuilder();
  const getMessage = useProblemMessages({ sectionId: section.id });
  const earlierSections = draft.sections.slice(0, draft.sections.indexOf(section));

  function applyChanges(changes: Partial<Section>): void {
    editDraft(
      current => updateSection(current, section.id, changes),
      `${section.id}.${Object.keys(changes).join()}`,
    );
  }

  return (
    <Panel title={t('builder.section.heading')}>
      <TextInput
        label={t('builder.section.title')}
        maxLength={MAX_NAME_LENGTH}
        value={section.title}
        error={getMessage('blank_title', 'duplicate_id')}
        onChange={({ target }) => applyChanges({ title: target.value })}
      />
      <VisibilityEditor
        target={{ sectionId: section.id }}
        condition={section.visibleIf}
        earlierFields={listFields({ sections: earlierSections })}
        onChange={visibleIf => applyChanges({ visibleIf })}
      />
    </Panel>
  );
}
