import { useDroppable } from '@dnd-kit/core';
import type { FieldPosition } from '@rondel/domain';
import { memo, type ReactNode } from 'react';
import classes from './Outline.module.css';

/** The gap between two fields. It shows a line while a dragged field would land there. */
export const DropSlot = memo(function DropSlot(position: FieldPosition): ReactNode {
  const { setNodeRef, isOver } = useDroppable({
    id: `${position.sectionId}:${position.index}`,
    data: { position },
  });
  return <div ref={setNodeRef} className={classes.dropSlot} data-over={isOver || undefined} />;
});
