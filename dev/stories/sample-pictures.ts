const EGG = 'M0-100C46-100 76-26 76 26A76 76 0 0 1-76 26C-76-26-46-100 0-100Z';

function times(count: number, draw: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => draw(index)).join('');
}

/** From 0 to 1, and the same on every run. */
function scatter(index: number, salt: number): number {
  return Math.abs(Math.sin(index * 91.7 + salt * 47.3) * 9301) % 1;
}

function picture([centre, edge]: [string, string], content: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="800" viewBox="0 0 1200 800">
    <radialGradient id="ground" r=".75"><stop stop-color="${centre}"/><stop offset="1" stop-color="${edge}"/></radialGradient>
    <radialGradient id="shine" cx=".35" cy=".3" r=".8"><stop stop-color="#fff" stop-opacity=".35"/><stop offset=".5" stop-color="#fff" stop-opacity="0"/><stop offset=".5" stop-opacity="0"/><stop offset="1" stop-color="#310" stop-opacity=".3"/></radialGradient>
    <radialGradient id="glow" cy=".8" r=".9"><stop stop-color="#ffd166"/><stop offset=".55" stop-color="#f4791f"/><stop offset="1" stop-color="#9c2a0c"/></radialGradient>
    <rect width="1200" height="800" fill="url(#ground)"/>${content}</svg>`;
}

const straw = times(420, (i) => {
  const place = `translate(${scatter(i, 1) * 1200} ${scatter(i, 2) * 800}) rotate(${scatter(i, 3) * 360})`;
  const colour = ['#f0d590', '#b98a3c', '#e2bb66'][i % 3];
  return `<path d="M-90 0q90-24 180 0" transform="${place}" fill="none" stroke="${colour}" stroke-width="6" stroke-linecap="round" opacity=".55"/>`;
});

function speckles(seed: number): string {
  return times(26, (i) => {
    const [x, y, size] = [1, 2, 3].map((salt) => scatter(i, seed * 3 + salt)) as [
      number,
      number,
      number,
    ];
    return `<circle cx="${x * 88 - 44}" cy="${y * 126 - 52}" r="${2 + size ** 3 * 11}" fill="#4a2c17" opacity=".8"/>`;
  });
}

/** Seven eggs in straw. */
export function drawClutch(shells: string[], { speckled = false } = {}): string {
  const eggs = times(7, (i) => {
    const reach = i === 6 ? 0 : 1;
    const x = 600 + Math.cos(i * 1.047) * 270 * reach;
    const y = 400 + Math.sin(i * 1.047) * 215 * reach;
    return `<g transform="translate(${x} ${y}) rotate(${scatter(i, 5) * 100 - 50}) scale(1.15)">
      <path d="${EGG}" transform="translate(8 12)" opacity=".25"/><path d="${EGG}" fill="${shells[i % shells.length]}"/>
      ${speckled ? speckles(i) : ''}<path d="${EGG}" fill="url(#shine)"/></g>`;
  });
  return picture(['#c99a4a', '#6f4a1c'], straw + eggs);
}

export function drawCandledEgg(): string {
  const veins = times(
    9,
    (i) =>
      `<path d="M0 0q14-9 26-2t28-5M26-2q8 10 22 13" transform="translate(0 4) rotate(${i * 40 + scatter(i, 2) * 18})"/>`,
  );
  return picture(
    ['#4a1c08', '#080403'],
    `<g transform="translate(600 400) scale(2.8)"><path d="${EGG}" fill="url(#glow)"/>
      <g fill="none" stroke="#a11212" stroke-width="1.1" opacity=".75">${veins}</g>
      <ellipse cy="4" rx="11" ry="14" fill="#7d0e0e" opacity=".85"/><circle cx="2" r="3.5" fill="#2b0505"/></g>`,
  );
}

/** Three hatchlings under a lamp. */
export function drawBrood(downs: [string, string, string], beak: 'pointed' | 'flat'): string {
  const beakPath = beak === 'flat' ? 'M104-112q70 4 66 26q-30 14-68 4z' : 'M106-114l42 16-42 16z';
  const birds = times(3, (i) => {
    const place = `translate(${250 + i * 350} ${450 + (i % 2) * 50}) scale(${i === 2 ? -1.1 : 1.1} 1.1)`;
    return `<g transform="${place}"><ellipse cy="136" rx="110" ry="16" opacity=".2"/>
      <path d="M-24 84v48h28M28 84v48h28" fill="none" stroke="#d9731a" stroke-width="9" stroke-linecap="round" stroke-linejoin="round"/>
      <path d="${beakPath}" fill="#ef8a22"/>
      <g fill="${downs[i]}"><ellipse rx="112" ry="96"/><circle cx="48" cy="-100" r="66"/><path d="M-90-30l-48-26 30 80z"/></g>
      <path d="M-62-6q30 70 92 16q-44 14-92-16z" opacity=".16"/>
      <circle cx="72" cy="-116" r="9" fill="#20140a"/><circle cx="75" cy="-119" r="3" fill="#fff"/></g>`;
  });
  return picture(['#d98c3f', '#5e2c12'], `<g opacity=".45">${straw}</g>${birds}`);
}
