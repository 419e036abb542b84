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
@media (width >= 36em) {
  .table td[data-single-line] {
    white-space: nowrap;
  }
  .table :is(th, td):first-child {
    padding-left: 2px;
  }
  .table :is(th, td):last-child {
    padding-right: 2px;
  }
  .table td[data-title]:has(:global(.mantine-Anchor-root)) {
    min-width: 200px;
  }
}
@media (width < 36em) {
  .table,
  .table :is(thead, tbody) {
    display: block;
  }
  .table tr {
    display: flex;
    flex-wrap: wrap;
    gap: 6px 12px;
    padding: 12px 0;
  }
  .table thead tr {
    padding-top: 2px;
  }
  .table th {
    display: contents;
  }
  .table :is(thead, th):not(:has(.sortButton)),
  .table tr > td:has(> :empty) {
    display: none;
  }
  .table td {
    min-width: 0;
    padding: 0;
    overflow-wrap: anywhere;
  }
  .table td[data-title] {
    flex: 1 1 150px;
  }
  .table td[data-label] {
    display: grid;
    flex-basis: 100%;
    grid-template-columns: 34% minmax(0, 1fr);
    gap: 8px;
    order: 1;
  }
  .table td[data-label]::before {
    content: attr(data-label);
    padding-top: 2px;
    color: var(--mantine-color-dimmed);
    font-size: 12px;
  }
}
