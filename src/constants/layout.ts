export const Spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;

export const Radius = { tag: 4, input: 8, card: 12, dialog: 16, sheet: 24, pill: 999 } as const;

/** Sized for a gloved hand. */
export const TOUCH_TARGET_SIZE = 48;
export const ANSWER_CONTROL_HEIGHT = 52;

export const Duration = { feedbackMs: 150, sheetMs: 250 } as const;
