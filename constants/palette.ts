/** A hue that carries meaning: good or live, caution, loss, information, milestone, none. */
export type Tone = 'primary' | 'warning' | 'danger' | 'info' | 'accent' | 'neutral';

export type Scheme = 'light' | 'dark';

const light = {
  background: '#ffffff',
  card: '#ffffff',
  foreground: '#0c0a09',
  muted: '#f4f4f5',
  'muted-foreground': '#56565d',
  border: '#e4e4e7',
  input: '#8b8b94',
  scrim: '#000000',
  primary: '#137537',
  warning: '#92400e',
  danger: '#b91c1c',
  info: '#1d4ed8',
  accent: '#6d28d9',
  neutral: '#52525b',
  /** Text and icons on a solid tone. */
  'on-tone': '#ffffff',
  // Tones dark enough to read turn muddy when thinned, so tints are mixed from brighter hues.
  'primary-tint': '#16a34a',
  'warning-tint': '#f59e0b',
  'danger-tint': '#ef4444',
  'info-tint': '#3b82f6',
  'accent-tint': '#8b5cf6',
  'neutral-tint': '#8b8b94',
  highlight: '#2a1a0e',
  'highlight-foreground': '#f5e6d3',
  'highlight-figure': '#ffa630',
};

/** Each token is also a Tailwind colour: `bg-card`, `text-muted-foreground`, `bg-info-tint/10`. */
export type ColourToken = keyof typeof light;

export type Palette = Record<ColourToken, string>;

const dark: Palette = {
  background: '#0c0a09',
  card: '#1c1917',
  foreground: '#f2f2f2',
  muted: '#292524',
  'muted-foreground': '#a8a8b0',
  border: '#332f2d',
  input: '#78787f',
  scrim: '#000000',
  primary: '#22c55e',
  warning: '#fbbf24',
  danger: '#f87171',
  info: '#60a5fa',
  accent: '#a78bfa',
  neutral: '#b4b4bb',
  'on-tone': '#0c0a09',
  'primary-tint': '#22c55e',
  'warning-tint': '#f59e0b',
  'danger-tint': '#ef4444',
  'info-tint': '#3b82f6',
  'accent-tint': '#8b5cf6',
  'neutral-tint': '#a1a1aa',
  highlight: '#33200f',
  'highlight-foreground': '#f5e6d3',
  'highlight-figure': '#ffa630',
};

export const palettes: Record<Scheme, Palette> = { light, dark };

/** An egg over a torch in a dark room, which looks the same in either theme. */
export const candlingColours = {
  room: '#170d07',
  air: '#fff6d6',
  glow: '#ffd567',
  amber: '#f9a12b',
  shell: '#c9560f',
  yolk: '#ee7410',
  flush: '#dd3d12',
  blood: '#a3140b',
  embryo: '#6e0f08',
  shadow: '#2b0604',
};

/** The red, green and blue of "#rrggbb", each from 0 to 255. */
export function channels(hex: string): number[] {
  return [1, 3, 5].map((start) => parseInt(hex.slice(start, start + 2), 16));
}
