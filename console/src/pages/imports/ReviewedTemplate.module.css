.typeCell {
  color: var(--rondel-secondary-text);
}
@media (width >= 36em) {
  .fieldRow {
    height: 42px;
  }
  .typeCell {
    width: 160px;
  }
  .tagsCell {
    width: 30%;
  }
}
/* The type and the tags move under the label, in line with its text. */
@media (width < 36em) {
  .fieldRow {
    display: flex;
    flex-wrap: wrap;
    align-items: center;
    gap: 4px 8px;
    padding: 8px 10px 8px 42px;
  }
  .fieldRow > td {
    padding: 0;
  }
  .fieldRow > td:first-child {
    flex-basis: calc(100% + 32px);
    margin-left: -32px;
  }
}
