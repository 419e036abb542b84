.brand {
  display: flex;
  align-items: center;
  gap: 10px;
  padding: 0 12px;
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
.skipLink {
  position: fixed;
  top: 12px;
  left: 12px;
  z-index: var(--mantine-z-index-max);
}
.skipLink:not(:focus) {
  translate: 0 -200%;
}

/* Between Mantine's sm and lg breakpoints the sidebar shows icons only, which leaves room for tables. */
@media (48em <= width < 75em) {
  .label,
  .wordmark {
    position: absolute;
    width: 1px;
    height: 1px;
    overflow: hidden;
    clip-path: inset(50%);
  }
  .brand,
  .link {
    justify-content: center;
    padding-inline: 0;
  }
  .groupTitle {
    height: 0;
    margin: 12px;
    overflow: hidden;
    border-top: 1px solid var(--rondel-border);
  }
}
