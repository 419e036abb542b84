.columns {
  display: flex;
  flex-direction: column;
  gap: 16px;
}
.saveAlert {
  position: sticky;
  top: 8px;
  z-index: 3;
  border-radius: var(--mantine-radius-md);
  background: var(--rondel-surface);
}
.preview {
  width: min(100%, 340px);
  height: clamp(480px, 100vh - 120px, 680px);
  margin-inline: auto;
}
/* In one column, the inspector stays over the bottom of the outline. */
@media (width < 768px) {
  .inspector {
    position: sticky;
    bottom: 8px;
    max-height: 42vh;
    overflow-y: auto;
    border-radius: var(--mantine-radius-lg);
    box-shadow:
      0 0 0 1px var(--rondel-strong-border),
      var(--mantine-shadow-xl);
  }
}
@media (width >= 768px) {
  .columns {
    display: grid;
    grid-template-columns: minmax(0, 3fr) minmax(300px, 2fr);
    align-items: start;
  }
  .inspector {
    position: sticky;
    top: 16px;
    max-height: calc(100vh - 32px);
    overflow-y: auto;
  }
}
@media (width >= 1020px) {
  .columns {
    grid-template-columns: minmax(0, 3fr) minmax(300px, 2.1fr) clamp(280px, 22vw, 340px);
  }
  .preview {
    position: sticky;
    top: 16px;
  }
}
