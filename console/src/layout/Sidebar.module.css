.brand {
  display: flex;
  align-items: center;
  gap: 10px;
  padding: 10px 12px 0;
  color: inherit;
  text-decoration: none;
}
.wordmark {
  border-bottom: 1px solid;
  font-size: 15px;
  font-weight: 700;
  letter-spacing: 4px;
  line-height: 1.4;
  text-transform: uppercase;
}
.groupTitle {
  margin: 20px 12px 6px;
  color: var(--mantine-color-dimmed);
  font-size: 11px;
  font-weight: 600;
  letter-spacing: 0.8px;
  text-transform: uppercase;
}
.link {
  display: flex;
  align-items: center;
  gap: 10px;
  min-height: 39px;
  padding: 0 12px;
  border-radius: 999px;
  color: var(--rondel-secondary-text);
  font-weight: 500;
  text-decoration: none;
}
.link:hover {
  background: var(--rondel-fill);
}
.link[aria-current='page'] {
  background: var(--rondel-primary);
  color: var(--rondel-surface);
}
