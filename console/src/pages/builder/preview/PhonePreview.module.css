.phone {
  display: flex;
  flex-direction: column;
  height: 100%;
  overflow: hidden;
  border: 6px solid var(--rondel-primary);
  border-radius: 30px;
  background: var(--rondel-background);
}
.header {
  padding: 20px 14px 12px;
  border-bottom: 1px solid var(--rondel-border);
  background: var(--rondel-surface);
}
.content {
  flex: 1;
  padding: 8px 12px 2px;
  overflow-y: auto;
  scrollbar-width: thin;
}
.sectionTitle {
  padding: 6px 0 8px;
  color: var(--mantine-color-dimmed);
  font-size: 11px;
  font-weight: 600;
  letter-spacing: 0.04em;
  text-transform: uppercase;
}
.fieldRow {
  padding-bottom: 10px;
}
.card {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 8px;
  padding: 12px;
  border: 1px solid var(--rondel-border);
  border-radius: var(--mantine-radius-lg);
  background: var(--rondel-surface);
}
.ruleNotice {
  display: flex;
  gap: 8px;
  padding: 8px 10px;
  border-radius: var(--mantine-radius-md);
  background: var(--mantine-color-danger-1);
  color: var(--mantine-color-danger-8);
  font-size: 12px;
  font-weight: 500;
  line-height: 1.35;
  overflow-wrap: anywhere;
}
.buttons {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}
.answerButton {
  display: flex;
  flex: 1 1 0;
  align-items: center;
  justify-content: center;
  gap: 6px;
  min-width: fit-content;
  min-height: 40px;
  padding: 4px 8px;
  border: 1px solid var(--rondel-strong-border);
  border-radius: var(--mantine-radius-md);
  background: var(--rondel-input-fill);
  color: var(--rondel-secondary-text);
  font: inherit;
  font-size: 13px;
  font-weight: 600;
  overflow-wrap: anywhere;
}
button.answerButton {
  cursor: pointer;
}
.answerButton[aria-pressed='true'] {
  border-color: transparent;
  background: var(--rondel-primary);
  color: var(--mantine-color-white);
}
.answerButton[aria-pressed='true'][data-result='passed'] {
  background: var(--mantine-color-success-6);
}
.answerButton[aria-pressed='true'][data-result='failed'] {
  background: var(--mantine-color-danger-6);
}
