export const DEFAULT_PRIMARY_COLOR = '#B20000';

const MIN_TEXT_CONTRAST = 4.5;
const MIX_STEP_COUNT = 20;

type Rgb = [number, number, number];

function parseColor(color: string): Rgb {
  const parseChannel = (index: number): number => parseInt(color.slice(index, index + 2), 16);
  return [parseChannel(1), parseChannel(3), parseChannel(5)];
}

function linearizeChannel(channel: number): number {
  const fraction = channel / 255;
  return fraction <= 0.04045 ? fraction / 12.92 : ((fraction + 0.055) / 1.055) ** 2.4;
}

function calculateLuminance(color: string): number {
  const [red, green, blue] = parseColor(color);
  return (
    0.2126 * linearizeChannel(red) +
    0.7152 * linearizeChannel(green) +
    0.0722 * linearizeChannel(blue)
  );
}

/** Returns the WCAG contrast ratio of two `#RRGGBB` colours. */
export function calculateContrast(first: string, second: string): number {
  const luminances = [calculateLuminance(first), calculateLuminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function mixColor(color: string, targetChannel: number, weight: number): string {
  const channels = parseColor(color).map(channel =>
    Math.round(channel + (targetChannel - channel) * weight),
  );
  return `#${channels.map(channel => channel.toString(16).padStart(2, '0')).join('')}`.toUpperCase();
}

/** Darkens `color`, or lightens it on a dark `background`, until its contrast reaches 4.5:1. */
export function ensureContrast(color: string, background: string): string {
  const targetChannel = calculateLuminance(background) > 0.18 ? 0 : 255;
  for (let step = 0; step < MIX_STEP_COUNT; step += 1) {
    const candidate = mixColor(color, targetChannel, step / MIX_STEP_COUNT);
    if (calculateContrast(candidate, background) >= MIN_TEXT_CONTRAST) {
      return candidate;
    }
  }
  return mixColor(color, targetChannel, 1);
}
