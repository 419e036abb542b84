.phone {
  display: flex;
  flex: none;
  flex-direction: column;
  width: min(300px, 100%);
  height: 600px;
  overflow: hidden;
  border: 6px solid var(--rondel-primary);
  border-radius: 30px;
  background: var(--rondel-background);
}
.wordmark {
  border-bottom: 1px solid;
  font-size: 13px;
  font-weight: 700;
  letter-spacing: 3px;
  text-transform: uppercase;
}
.tabBar {
  display: grid;
  grid-auto-columns: 1fr;
  grid-auto-flow: column;
  padding: 8px 4px 12px;
  border-top: 1px solid var(--rondel-border);
  background: var(--rondel-surface);
}
.report {
  display: flex;
  flex: 1 1 260px;
  flex-direction: column;
  gap: 8px;
  min-width: 0;
  max-width: 420px;
  padding: 18px;
  aspect-ratio: 210 / 297;
  border: 1px solid var(--rondel-border);
  border-radius: 4px;
  background: var(--rondel-surface);
  box-shadow: var(--mantine-shadow-sm);
  overflow-wrap: anywhere;
}
