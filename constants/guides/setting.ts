import type { Stage } from '@/constants/guides/guide';

export const SETTING: Stage = {
  name: 'Setting',
  summary: 'Good eggs and a ready incubator',
  articles: [
    {
      id: 'choosing-eggs',
      summary: 'Which eggs deserve a place, and how to start your first hatch.',
      keywords: 'beginner select fertile start day zero counting rooster',
      blocks: [
        'An incubator cannot improve an egg. Much of a hatch is decided before you close the lid, by the health of the parents and by which eggs you pick.',
        { heading: 'What to look for' },
        {
          points: [
            'Eggs from healthy birds on a breeder feed, kept with a male for at least two weeks.',
            'Laid at least a day ago, and no more than a week ago.',
            'The usual size and shape for the breed. Very large eggs often hold two yolks and seldom hatch.',
            'Clean, sound shells. A torch shows up hairline cracks and thin, blotchy shells.',
          ],
        },
        {
          warning: [
            'Leave dirty eggs out',
            'Scrubbing strips the coating that keeps germs out, and cold water draws them through the shell. Brush off small dry specks and no more.',
          ],
        },
        { heading: 'Setting them' },
        {
          steps: [
            [
              'Run the incubator empty',
              'Give it a day and a night to prove that it holds its temperature and humidity.',
            ],
            [
              'Let the eggs warm up',
              'Stand them in the room for several hours, so that they do not sweat in the heat.',
            ],
            [
              'Mark them in pencil',
              'Number each one. If you turn by hand, put an X on one side and an O on the other.',
            ],
            [
              'Load and leave',
              'Lay them on their sides or stand them point down. The temperature will dip for a few hours. Do not adjust it.',
            ],
            [
              'Start the batch',
              'Add it on the Batches tab, and Pipday works out the dates and reminders.',
            ],
          ],
        },
        {
          tip: [
            'The set date is Day 1',
            'Many books call it day 0, so their numbers run one behind Pipday’s. Chicken eggs set on 1 March lock down on 19 March, which is Day 19, and are expected on 21–22 March.',
          ],
        },
      ],
      related: ['storing-eggs', 'checking-instruments', 'temperature'],
    },
    {
      id: 'storing-eggs',
      summary: 'Keep eggs cool and point down while you gather a batch.',
      keywords: 'storage collect old age fridge refrigerator',
      blocks: [
        'A fertile egg waits while it is cool. That lets you collect for several days, set everything together and have the chicks arrive together.',
        'The longer eggs must wait, the cooler they like it. Aim for 65–75 % humidity, which a cellar or a cool larder often gives.',
        {
          table: [
            ['Stored for', 'Keep at'],
            ['2–4 days', '{20–22}'],
            ['4–7 days', '{17–19}'],
            ['7–10 days', '{15–17}'],
            ['Longer', '{14–15}'],
          ],
        },
        {
          steps: [
            [
              'Collect daily',
              'Go more often in frost or hot weather, and pencil the date on each shell.',
            ],
            [
              'Box them point down',
              'This keeps the air cell at the blunt end, where the chick will need it.',
            ],
            [
              'Tilt the box',
              'If they will wait more than four days, prop up one end, and swap ends daily.',
            ],
            [
              'Warm them slowly',
              'Bring them to room temperature over several hours before setting.',
            ],
          ],
        },
        { heading: 'What waiting costs' },
        'After the first week, well-kept chicken eggs lose about one point of hatch rate a day. Eggs from old hens, or from a warm kitchen, fade much faster. As a rule of thumb, each day in store also delays the hatch by an hour.',
        {
          warning: [
            'A fridge is too cold',
            'It is also too dry. Some chilled eggs do hatch, but a cool room gives you far more.',
          ],
        },
      ],
      related: ['choosing-eggs', 'shipped-eggs', 'staggered-hatches'],
    },
    {
      id: 'shipped-eggs',
      summary: 'Rest shipped eggs, and give a loose air cell time to settle.',
      keywords: 'shipping posted mail courier detached saddle',
      blocks: [
        'An egg can arrive with a perfect shell and still be shaken inside. As a rule of thumb, half of the eggs set is a fair hatch from a parcel. Have the incubator running before they come.',
        {
          steps: [
            [
              'Unpack at once',
              'Throw out cracked or leaking eggs. Photograph any damage for the seller.',
            ],
            [
              'Candle each one',
              'Light the blunt end and tip the egg slightly. A sound air cell stays put. A loose one wobbles, or slides like the bubble in a spirit level.',
            ],
            [
              'Rest them for 24 hours',
              'Stand them point down in a carton in a cool room, and leave them still.',
            ],
            ['Set them', 'Eggs with sound air cells can be treated like any others.'],
          ],
        },
        { heading: 'If the air cell is loose' },
        {
          points: [
            'Keep the egg upright, blunt end up, for the whole incubation and the hatch.',
            'You can leave it unturned for its first 24 hours in the incubator.',
            'After that, tilt it from side to side instead of rolling it.',
            'Hold it upright when you candle. The cell often settles into a saddle shape, and such eggs can still hatch.',
          ],
        },
        {
          tip: [
            'Give them their own batch',
            'Record bought eggs apart from your own, even in one incubator. If yours hatch well and these do not, the machine is not to blame.',
          ],
        },
      ],
      related: ['air-cell', 'candling', 'choosing-eggs'],
    },
    {
      id: 'incubator-types',
      summary: 'Still air, forced air, cabinet or automatic, and where to stand it.',
      keywords: 'type fan machine buy room placement ventilation vents',
      blocks: [
        'The difference that matters most is whether there is a fan. Moving air is equally warm everywhere. Still air lies in layers, so it is measured at the top of the eggs and must read higher.',
        {
          table: [
            ['Type', 'Air', 'Chicken eggs'],
            ['Still air', 'Layered', '{38.3}'],
            ['Forced air', 'Fan', '{37.5}'],
            ['Cabinet', 'Fan', '{37.5}'],
            ['Automatic', 'Fan', '{37.5}'],
          ],
        },
        {
          points: [
            'Still air is simple and cheap. The top of an egg can be {step 4} warmer than its underside, so set one layer of eggs of a similar size.',
            'Forced air is more forgiving, and recovers faster after you open it.',
            'A cabinet holds many trays. Check the top and bottom shelves for warm and cool spots.',
            'An automatic incubator turns the eggs, and may add its own water. It still needs a look every day.',
          ],
        },
        {
          warning: [
            'Never use a still-air figure under a fan',
            'It will overheat the eggs. Still-air machines also differ from each other, so if the manual gives its own temperature, follow that.',
          ],
        },
        { heading: 'Where to stand it' },
        'Choose a level surface in an aired room that stays steady day and night. As a rule of thumb, {20–25} is ideal. Keep clear of sunshine, radiators and draughts, and use a socket that nobody will switch off. Embryos breathe through the shell, so never close every vent.',
      ],
      related: ['checking-instruments', 'temperature', 'turning'],
    },
    {
      id: 'checking-instruments',
      summary: 'Two kitchen tests that show whether you can trust the display.',
      keywords: 'calibrate calibration salt test accuracy sensor probe',
      blocks: [
        'A built-in display can be wrong by more than the eggs will forgive. Keep a separate thermometer and hygrometer, and test both at the start of each season.',
        { heading: 'The thermometer' },
        {
          steps: [
            [
              'Find a fever thermometer',
              'It is made to be accurate in just the range that eggs need.',
            ],
            ['Fill a flask with warm water', 'Mix it to about {38} and stir well.'],
            [
              'Read both together',
              'Hold the two tips side by side in the water until they settle. Repeat twice, and note the usual gap.',
            ],
            [
              'Check the incubator',
              'Put the tested thermometer among the eggs for an hour. Compare the display, and any sensor that cannot get wet, with it.',
            ],
          ],
        },
        'Iced water should read {0}, but passing that test says little about the reading at hatching heat.',
        { heading: 'The hygrometer' },
        {
          steps: [
            [
              'Dampen some salt',
              'Fill a bottle cap with table salt, and add drops of water until it is like wet sand.',
            ],
            [
              'Seal it in',
              'Shut the cap and the hygrometer in a small box or bag, not touching, in a steady room.',
            ],
            [
              'Wait 12 hours',
              'The air inside settles at 75 %. If yours shows 70 %, add 5 points to its readings.',
            ],
          ],
        },
        {
          tip: [
            'Log the corrected figure',
            'Tape the correction to each instrument, and apply it before you type a reading into Pipday.',
          ],
        },
      ],
      related: ['temperature', 'humidity', 'incubator-types'],
    },
  ],
  questions: [
    {
      question: 'Is the day I set the eggs day 0 or Day 1?',
      answer:
        'Pipday calls it Day 1. Many books call it day 0, so their day 18 is Pipday’s Day 19. Each row of a batch’s Table shows its date, so go by that.',
      guideId: 'choosing-eggs',
    },
    {
      question: 'How old can a hatching egg be?',
      answer:
        'Up to a week is best. Well-stored eggs are worth trying at two weeks, but expect fewer chicks and a later hatch.',
      guideId: 'storing-eggs',
    },
    {
      question: 'Should I wash eggs before setting them?',
      answer:
        'No. Washing removes the shell’s protective coating. Brush off dry specks, and leave badly soiled eggs out.',
      guideId: 'choosing-eggs',
    },
    {
      question: 'Can I tell if an egg is fertile before I set it?',
      answer:
        'Not without breaking it. On a fertile yolk the small white spot is a ring, like a bullseye. Open a few spare eggs to judge the flock, or candle after a week.',
      guideId: 'candling',
    },
    {
      question: 'Will supermarket eggs hatch?',
      answer:
        'Hardly ever. Laying flocks are kept without males, so their eggs are not fertile. Buy hatching eggs from a breeder.',
      guideId: 'choosing-eggs',
    },
    {
      question: 'My two thermometers disagree. Which is right?',
      answer:
        'Perhaps neither. Test one against a fever thermometer in warm water. In still air, make sure that both sit at the same height.',
      guideId: 'checking-instruments',
    },
  ],
};
