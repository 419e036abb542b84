import {
  type Announcements,
  closestCenter,
  type CollisionDetection,
  DndContext,
  type DragEndEvent,
  DragOverlay,
  PointerSensor,
  useSensor,
  useSensors,
} from '@dnd-kit/core';
import { Button, Paper, Text, VisuallyHidden } from '@mantine/core';
import {
  type Field,
  type FieldPosition,
  findField,
  findFieldPosition,
  insertField,
  MAX_SECTION_COUNT,
  shiftField,
} from '@rondel/domain';
import { Plus } from 'lucide-react';
import { type ReactNode, useCallback, useState } from 'react';
import { flushSync } from 'react-dom';
import { useTranslation } from 'react-i18next';
import { useBuilder } from '../BuilderContext';
import { generateShortId } from '../generateShortId';
import { getHandleId, type ShiftField } from './FieldRow';
import classes from './Outline.module.css';
import { SectionList } from './SectionList';

const POINTER_OPTIONS = { activationConstraint: { distance: 4 } };

/** dnd-kit would announce internal ids in English. `MoveAnnouncement` speaks instead. */
const NO_ANNOUNCEMENTS: Announcements = {
  onDragStart: () => undefined,
  onDragOver: () => undefined,
  onDragEnd: () => undefined,
  onDragCancel: () => undefined,
};

const findSlotsNearPointer: CollisionDetection = input => {
  const { pointerCoordinates: pointer, collisionRect } = input;
  const top = pointer?.y ?? collisionRect.top;
  return closestCenter({ ...input, collisionRect: { ...collisionRect, top, height: 0 } });
};

function MoveAnnouncement({ fieldId }: { fieldId: string }): ReactNode {
  const { t } = useTranslation();
  const { draft } = useBuilder();
  const position = findFieldPosition(draft, fieldId);
  const title = draft.sections.find(({ id }) => id === position?.sectionId)?.title;
  return position && t('builder.reorder.moved', { position: position.index + 1, title });
}

export function Outline(): ReactNode {
  const { t } = useTranslation();
  const { draft, editDraft, setSelection } = useBuilder();
  const sensors = useSensors(useSensor(PointerSensor, POINTER_OPTIONS));
  const [draggedField, setDraggedField] = useState<Field>();
  const [movedFieldId, setMovedFieldId] = useState<string>();

  const handleShift = useCallback<ShiftField>(
    (field, offset) => {
      // A row that changes section is mounted again, so its handle needs the focus back.
      flushSync(() => {
        editDraft(current => shiftField(current, field, offset), `${field.id}.position`);
        setMovedFieldId(field.id);
      });
      const handle = document.getElementById(getHandleId(field.id));
      handle?.focus();
      handle?.scrollIntoView({ block: 'nearest' });
    },
    [editDraft],
  );

  function dropField({ over }: DragEndEvent): void {
    const position: FieldPosition | undefined = over?.data.current?.position;
    if (draggedField && position) {
      editDraft(current => insertField(current, draggedField, position));
      setMovedFieldId(draggedField.id);
    }
    setDraggedField(undefined);
  }

  function addSection(): void {
    const section = { id: generateShortId(), title: '', fields: [] };
    editDraft(current => ({ ...current, sections: [...current.sections, section] }));
    setSelection({ sectionId: section.id, focusesInspector: true });
  }

  return (
    <div role="group" aria-label={t('builder.outline')}>
      <DndContext
        sensors={sensors}
        collisionDetection={findSlotsNearPointer}
        accessibility={{
          announcements: NO_ANNOUNCEMENTS,
          screenReaderInstructions: { draggable: t('builder.reorder.instructions') },
        }}
        onDragStart={({ active }) => setDraggedField(findField(draft, String(active.id)))}
        onDragEnd={dropField}
        onDragCancel={() => setDraggedField(undefined)}
      >
        <SectionList onShiftField={handleShift} />
        <DragOverlay dropAnimation={null}>
          {draggedField && (
            <Paper withBorder shadow="md" className={classes.dragOverlay}>
              <Text size="sm" fw={500} truncate>
                {draggedField.label || t('builder.untitledField')}
              </Text>
            </Paper>
          )}
        </DragOverlay>
      </DndContext>
      <Button
        variant="default"
        leftSection={<Plus size={16} />}
        disabled={draft.sections.length >= MAX_SECTION_COUNT}
        onClick={addSection}
      >
        {t('builder.addSection')}
      </Button>
      <VisuallyHidden aria-live="polite">
        {movedFieldId && <MoveAnnouncement fieldId={movedFieldId} />}
      </VisuallyHidden>
    </div>
  );
}
