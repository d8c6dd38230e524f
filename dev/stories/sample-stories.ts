import type { Account, BatchSummary } from '../../lib/stories/contract';
import { drawBrood, drawCandledEgg, drawClutch } from './sample-pictures';

function account(id: string, displayName: string, moderator = false): Account {
  return { id: `sample-${id}`, email: `${id}@pipday.test`, displayName, moderator };
}

export const KEEPER = account('keeper', 'Robin Ashby');
export const MODERATOR = account('moderator', 'Morag Sinclair', true);
const amara = account('amara', 'Amara Okafor');
const tomas = account('tomas', 'Tomás Ferreira');
const millpond = account('millpond', 'Millpond Waterfowl');
const seller = account('deals', 'Incubator Deals');

export const SAMPLE_ACCOUNTS = [KEEPER, MODERATOR, amara, tomas, millpond, seller];

interface SampleStory {
  id: string;
  author: Account;
  hoursAgo: number;
  birdName: string;
  title: string;
  body: string;
  /** As SVG. */
  pictures?: string[];
  batchSummary?: BatchSummary;
  reportCount?: number;
}

export const SAMPLE_STORIES: SampleStory[] = [
  {
    id: 'sample-marans',
    author: amara,
    hoursAgo: 3,
    birdName: 'Chicken',
    title: 'Best Marans hatch I have had',
    body: 'Dark shells always beat me, and last spring I lost nearly half at the pip. This time I ran them drier, at about 40% until lockdown, and weighed six marked eggs every week.\n\nThey had lost 12% by day 18. The first pip came at breakfast on day 21, and by the next morning twenty chicks were shouting at me.',
    pictures: [
      drawBrood(['#ffe08a', '#4a4038', '#fff0c2'], 'pointed'),
      drawClutch(['#7b3f22', '#8f4d2a', '#6a3319']),
    ],
    batchSummary: { eggsSet: 24, hatched: 20, hatchRate: 83.3, roi: 80 },
  },
  {
    id: 'sample-power-cut',
    author: KEEPER,
    hoursAgo: 9,
    birdName: 'Chicken',
    title: 'Five hours without power on day 12',
    body: 'A storm took the line down at teatime. I kept the lid shut, laid two towels over the incubator with the vents clear, and watched it sink to 29 °C.\n\nThey hatched a day late, but they hatched. If it happens to you, do not give up on the eggs.',
    batchSummary: { eggsSet: 12, hatched: 9, hatchRate: 75, roi: null },
  },
  {
    id: 'sample-veins',
    author: millpond,
    hoursAgo: 26,
    birdName: 'Duck',
    title: 'What a good egg looks like on day 7',
    body: 'For anyone candling for the first time: look for a dark spot with red veins spreading from it like a spider. An egg that glows evenly is clear. When I am unsure I pencil a question mark on the shell and look again in three days.',
    pictures: [drawCandledEgg()],
  },
  {
    id: 'sample-quail',
    author: tomas,
    hoursAgo: 52,
    birdName: 'Japanese quail',
    title: 'Ninety-six quail in one afternoon',
    body: 'Nothing at noon, and a full hatcher by six. Have the brooder warm the day before, and put marbles in the drinker: the chicks are the size of a bumblebee and can drown in almost nothing.',
    pictures: [drawClutch(['#efe3c8', '#e4d5b3'], { speckled: true })],
    batchSummary: { eggsSet: 120, hatched: 96, hatchRate: 80, roi: 142.5 },
  },
  {
    id: 'sample-runners',
    author: millpond,
    hoursAgo: 100,
    birdName: 'Duck',
    title: 'Sit on your hands',
    body: 'Our first Runner pipped on Tuesday night and did nothing more for thirty hours. I had the tweezers out twice. On Thursday morning she unzipped the shell in twenty minutes, all by herself. Ducks are slow, and that is normal.',
    pictures: [
      drawBrood(['#ffe066', '#f7d354', '#8a7348'], 'flat'),
      drawClutch(['#cfe5dc', '#f3f1e6']),
      drawCandledEgg(),
    ],
    batchSummary: { eggsSet: 18, hatched: 13, hatchRate: 72.2, roi: null },
  },
  {
    id: 'sample-advert',
    author: seller,
    hoursAgo: 130,
    birdName: 'Chicken',
    title: 'Cheapest incubators, message me now',
    body: 'Every egg hatches, guaranteed. Only a few machines left at this price, so send me your number today.',
    reportCount: 3,
  },
  {
    id: 'sample-thermometer',
    author: MODERATOR,
    hoursAgo: 220,
    birdName: 'Goose',
    title: 'Check your thermometer before the season',
    body: 'Two clutches hatched late before I thought to doubt the display. Beside a medical thermometer it read 0.7 °C high, so the eggs had been cold all along. I now run the machine empty for two days each February with a second probe at egg height.',
  },
  {
    id: 'sample-emu',
    author: tomas,
    hoursAgo: 400,
    birdName: 'Emu',
    title: 'You cannot candle an emu egg',
    body: 'The shells are far too dark, so the scales are all you have. I weighed every Sunday for seven weeks. Near the end I set one on the table and whistled, and it rocked.',
    pictures: [drawClutch(['#17403c', '#1f4f4a', '#143532'])],
    batchSummary: { eggsSet: 7, hatched: 5, hatchRate: 71.4, roi: null },
  },
];
