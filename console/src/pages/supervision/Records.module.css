.multiline {
  overflow-wrap: anywhere;
  white-space: pre-wrap;
}
.imageLayer {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  object-fit: contain;
}
.chips:empty {
  display: none;
}
.noWrap {
  white-space: nowrap;
}
.imageFrame {
  position: relative;
  flex: none;
  overflow: hidden;
  border-radius: var(--mantine-radius-md);
  background: var(--rondel-background);
}
.timelineItem {
  --mantine-spacing-xl: 18px;
}
/* Aligns the first line of text with its bullet. */
.timelineBody {
  position: relative;
  top: -4px;
}
