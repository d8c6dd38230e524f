import type { Tone } from '@/constants/palette';
import type { BirdGroup } from '@/lib/records/kinds';

/** SVG paths on a 48 × 48 grid, each bird facing right. */
interface BirdDrawing {
  tone: Tone;
  /** Paler, and behind the body: a comb, a bill, a fanned tail. */
  trim: string;
  body: string;
  /** Stroked: legs, a perch, water. */
  lines: string;
  /** Stroked over the body in the card's colour: the wing, and a dot for the eye. */
  details: string;
}

export const BIRD_DRAWINGS: Record<BirdGroup, BirdDrawing> = {
  chicken: {
    tone: 'warning',
    trim: 'M28.5 12c-3-2-1-5.5 1.5-4.5 0-3.5 4-3.5 4.5-.5 3-1.5 4.5 2 2 4.5zM36 16c4 1 4.5 6 1.5 6z',
    body: 'M7 12c6 0 9 4 11 9 4 2 8 0 9.5-6 1-6 8-7 10-2.5l4.5 2.5-4.5 1.5c-.5 4 1.5 6 1.5 10 0 7-6 11-14 11-9 0-14-6-15-13-2.5-1-4-3-4-5.5h2c-1.5-2-2-4.5-1-7z',
    lines: 'M22 37v6h3M29 37v6h3',
    details: 'M17 26c2 7 12 8 15 1M34 13.5h.1',
  },
  turkey: {
    tone: 'danger',
    trim: 'M14 35c-6 1-10-3-8-7-4-3-3-8 1-9-1-5 2-8 6-7 1-5 6-6 9-3 3-3 8-1 8 4l-4 16z',
    body: 'M13 30c0-7 6-10 12-9 3 .5 6 2 8 0 1-2 0-4 1-6 1.5-3 6-2.5 6.5.5l3.5 2.5h-2.5c1.5 4 1 7-2 7 1 8-5 13-13 13-7 0-13.5-2-13.5-8z',
    lines: 'M24 38v5h3M31 37v6h3',
    details: 'M20 28c2 6 10 6 13 1M37.5 16.3h.1M8 24.5l3 1M12 16.5l2.5 3M20.5 12.5l.5 4',
  },
  gamebird: {
    tone: 'danger',
    trim: 'M2 19c6 2 13 5 20 6l-2 6c-7-2-13-6-18-12z',
    body: 'M4 10c6 6 12 11 19 12.5 5 0 10-.5 11.5-6 .5-5 6.5-6 7.5-2l3.5 2-4 1c-.5 3 1 5 1 8 0 6-5 10-11 10-5 0-9-3-12-7-7-4-12-10-15.5-18.5z',
    lines: 'M29 35l-1 6h3M35 35v6h3M37 12.5l-3-2.5',
    details: 'M26 27c3 4 8 4 11 0M38.8 15.2h.1M34 20.5h7.5',
  },
  quail: {
    tone: 'accent',
    trim: 'M31 14c-2-7 3-11 7-9 2.5 2 0 5-2.5 3.5-2-1-3.5 1-3 5.5z',
    body: 'M6 33c3-9 9-14 19-14 1-7 11-8 12.5-2l3.5 2-3.5 1.5c3 9-2 17.5-13 17.5-6 0-10-2-13-4z',
    lines: 'M22 38v4h3M29 37v5h3',
    details: 'M16 29c5 5 13 4 15-3M33.5 17.8h.1',
  },
  duck: {
    tone: 'info',
    trim: 'M36 14.5c3 2 5 2.5 8 2 0 3.5-4 4.5-9 3.5z',
    body: 'M5 21c4 3 7 3.5 11 3 4-.5 7-.5 10.5.5 1-2-2-4-2-8 0-9 13-9 13 0 0 3-2 4.5-3 6 7 4 6 13.5-2 13.5h-16c-7 0-11-7-11.5-15z',
    lines: 'M7 41q3-2.5 6 0t6 0 6 0 6 0 6 0 5-.5',
    details: 'M15 28.5c4 4.5 11 4.5 15 .5M33 15h.1',
  },
  goose: {
    tone: 'info',
    trim: 'M37 6.5l7 4.5-8 .5z',
    body: 'M4 23c4 1.5 7 1 10 0 5-1.5 11-1.5 15.5.5 2-4-1-9-1-13.5 0-7 9.5-7 9.5-1 0 2-2 2.5-3.5 3 0 5 4.5 9 4.5 15 0 6-6 10.5-16 10.5-9 0-15-6-19-14.5z',
    lines: 'M21 37v6h3.5M28 37v6h3.5',
    details: 'M14 27.5c5 6 13 6 17 .5M34 8.3h.1',
  },
  pigeon: {
    tone: 'neutral',
    trim: 'M22 22c-1-7 1-12 5-16 2 5 4 9 3.5 16z',
    body: 'M7 9c9 2 18 4 22.5 12 1.5-6 9-7 11-2.5l4 2-4 1.5c0 9-8 14.5-19 13.5l-8 6.5-8.5-7 12-5.5c-7-4-10.5-11-10-20.5z',
    lines: '',
    details: 'M13 17c3 2 6 3 9 3.5M17 23.5c2.5 1 5 1.5 7.5 1.5M36.5 19.8h.1',
  },
  ratite: {
    tone: 'neutral',
    trim: 'M14 19c-3-4-7-4-10-1 1 5 4 8 9 8z',
    body: 'M10 25c0-6 6-9 12-9 5 0 7 4 9 3 1.5-2 0-8 .5-11.5.5-4 6-4 7-1.5l4 1.5-1 1.5h-6c-.5 4 1.5 9 .5 13-1.5 6-7 9-14 9-6 0-9-2-12-6z',
    lines: 'M20 30l-2.5 7 .5 7h3M25 30l1 6.5 5 7h3',
    details: 'M16 22.5c3 4.5 8 4.5 11 1M35.2 6.7h.01',
  },
  finch: {
    tone: 'warning',
    trim: 'M37 14l7 4-7 3.5z',
    body: 'M4 33l12-7c3-2 6-5 7.5-9.5 2.5-8 14.5-7 14.5 1.5 0 3-.5 3.5-.5 6 0 8-8 13-19 9l-12 4.5z',
    lines: 'M25 34l1 6M30 33l1 7M16 40.5h23',
    details: 'M19.5 29c6 1 10-1.5 11-6M33.5 16h.1',
  },
  parrot: {
    tone: 'primary',
    trim: 'M33 8.5c6 0 8 6 4.5 11-.5-2-2-2.5-5.5-2.5z',
    body: 'M21 12c0-9 13-10 13.5-2-2 2-2 5-.5 7.5 2 9-3 14.5-11 17l-11 11 3.5-14c0-7 5.5-11 5.5-19.5z',
    lines: 'M27 33l1 4.5M22 37.5h16',
    details: 'M19.5 30c6-2 9-6 8.5-10M28.5 10.5h.1',
  },
};
