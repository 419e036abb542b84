.properties {
  display: grid;
  gap: 8px;
  margin: 0;
}
/* A value that does not fit beside its label moves below it. */
.properties > div {
  display: flex;
  flex-wrap: wrap;
  justify-content: space-between;
  gap: 0 16px;
}
.properties dt {
  color: var(--mantine-color-dimmed);
}
.properties dd {
  margin: 0;
  overflow-wrap: anywhere;
}
