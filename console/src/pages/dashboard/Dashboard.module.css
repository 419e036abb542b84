.tile {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
  padding: 10px 14px;
  background: linear-gradient(90deg, var(--rondel-surface) 45%, var(--tile-tint));
  color: inherit;
}
.tile:hover {
  border-color: var(--tile-color);
}
.weeks {
  display: flex;
  flex: 1;
  min-height: 200px;
  padding-top: 18px;
}
.week {
  display: grid;
  flex: 1;
  grid-template: 1fr 22px / 100%;
  place-items: end center;
  min-width: 0;
  color: var(--mantine-color-dimmed);
  font-size: 12px;
  text-decoration: none;
  white-space: nowrap;
}
.weekBar {
  position: relative;
  width: 74%;
  min-height: 2px;
  border-radius: 4px 4px 0 0;
  background: var(--rondel-strong-border);
}
.week:hover .weekBar {
  background: var(--mantine-color-dimmed);
}
.week:last-child .weekBar {
  background: var(--rondel-primary);
}
.weekCount {
  position: absolute;
  bottom: 100%;
  left: 50%;
  transform: translateX(-50%);
}
.weeks[data-dense] .week:not(:hover, :focus-visible) .weekCount {
  visibility: hidden;
}
