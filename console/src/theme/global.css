body {
  background: var(--rondel-background);
  font-size: var(--mantine-font-size-sm);
  overflow-wrap: break-word;
}
h1 {
  letter-spacing: -0.02em;
}
.lucide {
  flex: none;
}
.mantine-InputWrapper-label {
  margin-bottom: 4px;
  color: var(--rondel-secondary-text);
  font-size: 13px;
  font-weight: 600;
}
.mantine-Modal-title,
.mantine-Drawer-title {
  font-size: 17px;
  font-weight: 600;
  line-height: 1.3;
}
