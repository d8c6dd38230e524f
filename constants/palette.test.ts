import { channels, palettes } from '@/constants/palette';

const TONES = ['primary', 'warning', 'danger', 'info', 'accent', 'neutral'];
const SURFACES = ['background', 'card', 'muted'];

function luminance(colour) {
  const [red, green, blue] = colour.map((channel) => {
    const share = channel / 255;
    return share <= 0.04045 ? share / 12.92 : ((share + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(a, b) {
  const [darker, lighter] = [luminance(a), luminance(b)].sort((x, y) => x - y);
  return (lighter + 0.05) / (darker + 0.05);
}

const tinted = (surface, hue) => surface.map((channel, index) => channel * 0.9 + hue[index] * 0.1);

test('contrast is measured as WCAG defines it', () => {
  expect(contrast(channels('#000000'), channels('#ffffff'))).toBeCloseTo(21);
  expect(contrast(channels('#767676'), channels('#ffffff'))).toBeCloseTo(4.54);
});

describe.each(['light', 'dark'])('the %s palette', (scheme) => {
  const colour = (token) => channels(palettes[scheme][token]);
  const tooFaint = (tokens, ground, least = 4.5) =>
    tokens.filter((token) => contrast(colour(token), ground) < least);

  test.each(SURFACES)('text and field outlines stand out on %s', (surface) => {
    expect(tooFaint(['foreground', 'muted-foreground', ...TONES], colour(surface))).toEqual([]);
    expect(tooFaint(['input'], colour(surface), 3)).toEqual([]);
  });

  test.each(TONES)('text of any tone reads on the %s tint', (tone) => {
    for (const surface of ['background', 'card']) {
      const ground = tinted(colour(surface), colour(`${tone}-tint`));
      expect(tooFaint(['foreground', 'muted-foreground', ...TONES], ground)).toEqual([]);
    }
  });

  test.each(TONES)('a %s badge reads inside a card of the same tint', (tone) => {
    const hue = colour(`${tone}-tint`);
    expect(tooFaint([tone], tinted(tinted(colour('card'), hue), hue))).toEqual([]);
  });

  test.each([...TONES, 'foreground'])('text reads on solid %s', (fill) => {
    expect(tooFaint(['on-tone'], colour(fill))).toEqual([]);
  });

  test('the highlight card reads', () => {
    expect(tooFaint(['highlight-foreground', 'highlight-figure'], colour('highlight'))).toEqual([]);
  });
});
