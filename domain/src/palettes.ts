// The design tokens of the phone, the console and reports.

export type Tone = 'neutral' | 'success' | 'warning' | 'danger' | 'info' | 'accent';

export interface ToneColors {
  /** Readable on `tint`, `surface` and `background`. */
  text: string;
  tint: string;
  /** A fill on which `onSolid` is readable. */
  solid: string;
}

export interface Palette {
  background: string;
  surface: string;
  fill: string;
  inputFill: string;
  border: string;
  strongBorder: string;
  text: string;
  secondaryText: string;
  mutedText: string;
  /** Primary buttons, selected pills and progress. */
  primary: string;
  onPrimary: string;
  onSolid: string;
  star: string;
  scrim: string;
  /** Signatures are dark ink on light paper in both schemes, as reports print them. */
  paper: string;
  ink: string;
  /** Behind the camera and full-screen photos. */
  mediaBackground: string;
  tones: Record<Tone, ToneColors>;
}

export const LIGHT_PALETTE: Palette = {
  background: '#F5F7FA',
  surface: '#FFFFFF',
  fill: '#F3F4F6',
  inputFill: '#F9FAFB',
  border: '#E5E7EB',
  strongBorder: '#D1D5DB',
  text: '#111827',
  secondaryText: '#4B5563',
  mutedText: '#667085',
  primary: '#111827',
  onPrimary: '#FFFFFF',
  onSolid: '#FFFFFF',
  star: '#F59E0B',
  scrim: 'rgba(17, 24, 39, 0.5)',
  paper: '#FFFFFF',
  ink: '#111827',
  mediaBackground: '#000000',
  tones: {
    neutral: { text: '#4B5563', tint: '#F3F4F6', solid: '#4B5563' },
    success: { text: '#047857', tint: '#D1FAE5', solid: '#047857' },
    warning: { text: '#92400E', tint: '#FEF3C7', solid: '#B45309' },
    danger: { text: '#B91C1C', tint: '#FEE2E2', solid: '#DC2626' },
    info: { text: '#1D4ED8', tint: '#DBEAFE', solid: '#1D4ED8' },
    accent: { text: '#6D28D9', tint: '#EDE9FE', solid: '#7C3AED' },
  },
};

export const DARK_PALETTE: Palette = {
  ...LIGHT_PALETTE,
  background: '#0B0F19',
  surface: '#1A222D',
  fill: '#273140',
  inputFill: '#121923',
  border: '#2C3747',
  strongBorder: '#435166',
  text: '#F0F4F8',
  secondaryText: '#C3CCD8',
  mutedText: '#9AA7B8',
  primary: '#F0F4F8',
  onPrimary: '#0B0F19',
  scrim: 'rgba(0, 0, 0, 0.65)',
  paper: '#F0F4F8',
  tones: {
    neutral: { text: '#C3CCD8', tint: '#273140', solid: '#566478' },
    success: { text: '#6EE7B7', tint: '#0F3A2E', solid: '#047857' },
    warning: { text: '#FCD34D', tint: '#40300F', solid: '#B45309' },
    danger: { text: '#FCA5A5', tint: '#481C20', solid: '#DC2626' },
    info: { text: '#93C5FD', tint: '#172F58', solid: '#2563EB' },
    accent: { text: '#C4B5FD', tint: '#30235A', solid: '#7C3AED' },
  },
};
