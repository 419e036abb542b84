@media (width < 36em) {
  .row,
  .row > :global(.mantine-Button-root) {
    flex-grow: 1;
  }
}
