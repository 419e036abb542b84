.list {
  display: flex;
  align-self: flex-start;
  gap: 2px;
  max-width: 100%;
  padding: 4px;
  overflow-x: auto;
  border: 1px solid var(--rondel-border);
  border-radius: 999px;
  background: var(--rondel-surface);
}
.tab {
  padding: 6px 16px;
  border-radius: 999px;
  color: var(--rondel-secondary-text);
  font-weight: 600;
  text-decoration: none;
  white-space: nowrap;
}
.tab:hover {
  background: var(--rondel-fill);
}
.tab[aria-current='page'] {
  background: var(--rondel-primary);
  color: var(--rondel-surface);
}
