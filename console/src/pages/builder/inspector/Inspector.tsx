import { findField } from '@rondel/domain';
import { MousePointerClick } from 'lucide-react';
import { type ReactNode, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@console/components/EmptyState';
import { Panel } from '@console/components/Panel';
import { useBuilder } from '../BuilderContext';
import { FieldEditor } from './FieldEditor';
import { SectionEditor } from './SectionEditor';

export function Inspector(): ReactNode {
  const { t } = useTranslation();
  const { draft, selection } = useBuilder();
  const containerRef = useRef<HTMLDivElement>(null);
  const field = selection.fieldId ? findField(draft, selection.fieldId) : undefined;
  const section = draft.sections.find(({ id }) => id === selection.sectionId);

  useEffect(() => {
    if (selection.focusesInspector) {
      containerRef.current?.querySelector<HTMLElement>('input, textarea')?.focus();
    }
  }, [selection]);

  return (
    <div ref={containerRef}>
      {field && <FieldEditor key={field.id} field={field} />}
      {section && <SectionEditor key={section.id} section={section} />}
      {!field && !section && (
        <Panel>
          <EmptyState
            icon={MousePointerClick}
            tone="neutral"
            title={t('builder.noSelection.title')}
            message={t('builder.noSelection.message')}
          />
        </Panel>
      )}
    </div>
  );
}
