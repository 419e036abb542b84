td > .caption {
  display: -webkit-box;
  overflow: hidden;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 2;
}
.dividedList {
  margin: 0;
  padding: 0;
  list-style: none;
}
.dividedList > li + li {
  margin-top: 10px;
  padding-top: 10px;
  border-top: 1px solid var(--rondel-border);
}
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
.filters {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}
.filters > * {
  flex: 1 1 124px;
  max-width: 220px;
}
.filters > :first-child {
  flex-basis: 208px;
  max-width: 320px;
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
