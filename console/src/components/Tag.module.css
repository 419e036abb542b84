.tag {
  flex: none;
  max-width: 100%;
  height: auto;
  padding: 3px 8px;
  line-height: 16px;
}
.label {
  text-align: left;
  white-space: normal;
}
/* A table's column widens for its tags instead of wrapping them. */
@media (width >= 36em) {
  td .tag {
    min-width: max-content;
  }
}
