body {
  background: var(--rondel-background);
  font-size: var(--mantine-font-size-sm);
  overflow-wrap: break-word;
}
h1 {
  letter-spacing: -0.02em;
}
.lucide {
  flex: none;
}
.mantine-InputWrapper-label {
  margin-bottom: 4px;
  color: var(--rondel-secondary-text);
  font-size: 13px;
  font-weight: 600;
}
.mantine-Modal-title,
.mantine-Drawer-title {
  font-size: 17px;
  font-weight: 600;
  line-height: 1.3;
}
.mantine-Progress-section {
  border-radius: inherit;
}
.mantine-Skeleton-root::after {
  background: var(--rondel-strong-border);
}
.mantine-MultiSelect-inputField {
  min-width: 24px;
}
.mantine-Switch-input:not(:checked) + .mantine-Switch-track {
  background: var(--rondel-strong-border);
}
input.mantine-Input-input {
  text-overflow: ellipsis;
}
button[data-variant='default']:disabled {
  border-color: var(--rondel-border);
  background: var(--rondel-surface);
}
main:focus {
  outline: none;
}
