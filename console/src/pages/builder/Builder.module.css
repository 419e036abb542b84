.columns {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 16px;
  align-items: start;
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
  justify-self: center;
}
@media (width >= 768px) {
  .columns {
    grid-template-columns: minmax(0, 3fr) minmax(300px, 2fr);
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
