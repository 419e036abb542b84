/* The card and the gap below it add no height of their own, because only rows are measured. */
.section {
  --section-gap: 16px;
  position: relative;
  padding-inline: 16px;
  isolation: isolate;
}
.section::before {
  content: '';
  position: absolute;
  inset: 0 0 var(--section-gap);
  z-index: -1;
  border: 1px solid var(--rondel-border);
  border-radius: var(--mantine-radius-lg);
  background: var(--rondel-surface);
}
.sectionFooter {
  padding-bottom: calc(10px + var(--section-gap));
}
.row {
  display: flex;
  align-items: center;
  min-height: 50px;
  padding-left: 6px;
  border: 1px solid var(--rondel-border);
  border-radius: var(--mantine-radius-md);
  background: var(--rondel-surface);
}
.row:hover {
  border-color: var(--rondel-strong-border);
}
.row[data-selected],
.section[data-selected]::before {
  border-color: var(--rondel-primary);
  box-shadow: inset 0 0 0 1px var(--rondel-primary);
}
.row[data-dragging] {
  opacity: 0.4;
}
.dragOverlay {
  width: fit-content;
  max-width: 280px;
  padding: 8px 12px;
  cursor: grabbing;
}
.handle {
  flex: none;
  cursor: grab;
  touch-action: none;
  scroll-margin: 32px;
}
.rowButton {
  display: flex;
  flex: 1;
  align-items: center;
  gap: 10px;
  min-width: 0;
  padding: 8px 10px 8px 4px;
  border-radius: var(--mantine-radius-md);
  font-size: var(--mantine-font-size-sm);
  outline-offset: -4px;
}
.icon {
  display: grid;
  flex: none;
  place-items: center;
  width: 32px;
  height: 32px;
  border-radius: var(--mantine-radius-md);
  background: var(--rondel-fill);
}
.summary {
  display: flex;
  flex: 1;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 4px 8px;
  min-width: 0;
}
.label {
  font-weight: 500;
  overflow-wrap: anywhere;
}
.label[data-blank] {
  color: var(--mantine-color-dimmed);
}
.tags {
  display: flex;
  flex-wrap: wrap;
  gap: 4px;
  overflow: hidden;
}
.tags:empty {
  display: none;
}
.dropSlot {
  height: 8px;
  padding: 2px 0;
  border-radius: 4px;
}
.dropSlot[data-over] {
  background: var(--mantine-color-info-6) content-box;
}
