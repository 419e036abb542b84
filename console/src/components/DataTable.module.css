/* Keeps a visually hidden header inside the scroll container. */
.table {
  position: relative;
}
.table th {
  color: var(--mantine-color-dimmed);
  font-size: 12px;
  font-weight: 600;
  white-space: nowrap;
}
.table :is(th, td):first-child {
  padding-left: 2px;
}
.table :is(th, td):last-child {
  padding-right: 2px;
}
.table td:first-child:has(:global(.mantine-Anchor-root)) {
  min-width: 200px;
}
.table td[data-single-line] {
  white-space: nowrap;
}
.sortButton {
  display: inline-flex;
  align-items: center;
  gap: 4px;
  font: inherit;
}
.sortButton:hover,
[aria-sort] > .sortButton {
  color: var(--mantine-color-text);
}
