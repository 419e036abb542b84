.row {
  display: grid;
  grid-template-columns: minmax(96px, 22%) 1fr minmax(72px, 130px);
  align-items: center;
  gap: 16px;
}
.track {
  position: relative;
  height: 34px;
  background: linear-gradient(var(--rondel-border) 0 0) center / 100% 1px no-repeat;
}
.axis {
  position: relative;
  grid-column: 2;
  height: 20px;
}
.tick {
  position: absolute;
  color: var(--mantine-color-dimmed);
  font-size: 12px;
  white-space: nowrap;
  translate: -50%;
}
.now {
  position: absolute;
  height: 100%;
  border-left: 1px dashed var(--rondel-secondary-text);
}
.bar {
  position: absolute;
  top: 13px;
  height: 8px;
  border-radius: 4px;
  opacity: 0.4;
}
.planned,
.actual {
  display: block;
  width: 12px;
  height: 12px;
}
.planned {
  border: 2px solid var(--rondel-primary);
  border-radius: 2px;
  background: var(--rondel-surface);
  rotate: 45deg;
}
.actual {
  border-radius: 50%;
  background: var(--mantine-color-success-filled);
}
.track .planned,
.track .actual {
  position: absolute;
  top: 11px;
  translate: -50%;
}
/* The track moves under its step's title and delay. */
@media (width < 36em) {
  .row {
    grid-template-columns: minmax(0, 1fr) auto;
    gap: 0 8px;
  }
  .track,
  .axis {
    grid-column: 1 / -1;
    order: 1;
    margin-inline: 12px;
  }
}
