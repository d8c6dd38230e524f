const path = require('node:path');

// Tailwind loads this file through its own TypeScript loader.
const { palettes } = require('./constants/palette');

// The theme provider gives these variables their values, so no class needs a `dark:` twin.
const colors = Object.fromEntries(
  Object.keys(palettes.light).map((token) => [token, `rgb(var(--${token}) / <alpha-value>)`]),
);

/** @type {import('tailwindcss').Config} */
module.exports = {
  // Absolute, because the preview is built from dev/.
  content: ['app', 'components', 'context', 'device', 'dev/browser'].map((folder) =>
    path.join(__dirname, folder, '**/*.{ts,tsx}'),
  ),
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors: { transparent: 'transparent', ...colors },
    extend: {
      fontFamily: { mono: process.env.NATIVEWIND_OS === 'ios' ? 'Menlo' : 'monospace' },
      maxWidth: { column: '640px' },
      borderRadius: { sheet: '32px' },
    },
  },
};
