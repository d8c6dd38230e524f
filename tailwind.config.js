const { platformSelect } = require('nativewind/theme');

// Tailwind loads this file through its own TypeScript loader.
const { palettes } = require('./constants/palette');

// The theme provider gives these variables their values, so no class needs a `dark:` twin.
const colors = Object.fromEntries(
  Object.keys(palettes.light).map((token) => [token, `rgb(var(--${token}) / <alpha-value>)`]),
);

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: {
    // To this file, because the preview is built from dev/.
    relative: true,
    files: ['./{app,components,context,device,dev/browser}/**/*.{ts,tsx}'],
  },
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors: { transparent: 'transparent', ...colors },
    extend: {
      fontFamily: { mono: platformSelect({ ios: 'Menlo', default: 'monospace' }) },
      maxWidth: { column: '640px' },
      borderRadius: { sheet: '32px' },
    },
  },
};
