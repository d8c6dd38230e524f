import path from 'node:path';

import sharp from 'sharp';

import { palettes } from '@/constants/palette';

import { ROOT } from './expo-cli';

interface IconPlan {
  source: 'mark' | 'mark-outline';
  size: number;
  /** How much of the picture the mark fills. Android crops adaptive icons to the middle 61 %. */
  share: number;
  /** The corner radius of a green ground, as a share of the size. */
  groundRadius?: number;
}

const ICONS: Record<string, IconPlan> = {
  icon: { source: 'mark', size: 1024, share: 0.76, groundRadius: 0 },
  'adaptive-icon': { source: 'mark', size: 1024, share: 0.54 },
  'monochrome-icon': { source: 'mark-outline', size: 1024, share: 0.54 },
  'splash-icon': { source: 'mark', size: 512, share: 0.72, groundRadius: 0.5 },
  'notification-icon': { source: 'mark-outline', size: 96, share: 1 },
  favicon: { source: 'mark', size: 64, share: 0.85, groundRadius: 0.25 },
};

async function draw(name: string, { source, size, share, groundRadius }: IconPlan): Promise<void> {
  const ground =
    groundRadius === undefined
      ? ''
      : `<rect width="100%" height="100%" rx="${groundRadius * size}" fill="${palettes.light.primary}"/>`;
  const mark = await sharp(path.join(ROOT, 'assets', `${source}.svg`))
    .resize(Math.round(size * share))
    .toBuffer();
  const icon = sharp(
    Buffer.from(`<svg width="${size}" height="${size}">${ground}</svg>`),
  ).composite([{ input: mark }]);
  // The App Store refuses an icon with an alpha channel.
  await (groundRadius === 0 ? icon.removeAlpha() : icon).toFile(
    path.join(ROOT, 'assets', 'images', `${name}.png`),
  );
}

for (const [name, plan] of Object.entries(ICONS)) void draw(name, plan);
