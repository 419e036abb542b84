@font-face {
  font-family: NotoSans-Regular;
  src: url('../../src/assets/fonts/NotoSans-Regular.ttf');
}
@font-face {
  font-family: NotoSans-Medium;
  src: url('../../src/assets/fonts/NotoSans-Medium.ttf');
}
@font-face {
  font-family: NotoSans-SemiBold;
  src: url('../../src/assets/fonts/NotoSans-SemiBold.ttf');
}
@font-face {
  font-family: NotoSans-Bold;
  src: url('../../src/assets/fonts/NotoSans-Bold.ttf');
}

body {
  margin: 0;
  background: #dde1e8;
  color: #111827;
  font:
    14px NotoSans-Regular,
    sans-serif;
}
.preview {
  display: flex;
  align-items: flex-start;
  justify-content: center;
  gap: 24px;
  padding: 16px;
}
.phone {
  display: flex;
  flex: none;
  flex-direction: column;
  width: var(--phone-width, 390px);
  height: min(var(--phone-height, 800px), 100vh - 32px);
  overflow: hidden;
  border-radius: 16px;
  box-shadow: 0 12px 32px rgb(17 24 39 / 15%);
}
.phone :is(input, textarea) {
  outline: none;
}
/* A phone's multiline input grows with its text. */
.phone textarea {
  field-sizing: content;
}
/* Yoga's defaults, which react-native-web applies to views only. */
.phone svg {
  flex-shrink: 0;
}
:where(.phone [dir='auto']) {
  min-width: 0;
}
.text-scaled [style*='--text-scale'] {
  font-size: calc(var(--font-size) * var(--text-scale)) !important;
  line-height: calc(var(--line-height) * var(--text-scale)) !important;
}
.date-time-picker {
  color-scheme: light dark;
  border: 1px solid #9ca3af;
  border-radius: 8px;
  padding: 12px;
  font: inherit;
  font-size: 16px;
}
.toolbar {
  display: grid;
  gap: 8px;
  width: 280px;
}
.toolbar section {
  display: grid;
  gap: 8px;
  padding: 16px;
  border-radius: 12px;
  background: #fff;
}
.toolbar h2 {
  margin: 0;
  color: #4b5563;
  font: 13px NotoSans-SemiBold;
}
.toolbar code {
  font: inherit;
  user-select: all;
}
.toolbar :is(button, select) {
  padding: 6px 10px;
  border: 1px solid #d1d5db;
  border-radius: 8px;
  background: #f9fafb;
  font: inherit;
  cursor: pointer;
}
.toolbar-row {
  display: flex;
  align-items: center;
  justify-content: space-between;
  margin: 0;
}
.toolbar-alert {
  display: grid;
  text-align: left;
}

/*
 * A covered screen keeps its layout on a phone. With `display: none`, its lists would measure every
 * row as empty and draw them all.
 */
.phone [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
