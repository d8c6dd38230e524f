import type { Stage } from '@/constants/guides/guide';

export const LOCKDOWN: Stage = {
  name: 'Lockdown',
  summary: 'The last days, with the lid shut',
  articles: [
    {
      id: 'lockdown',
      summary: 'Stop turning, raise the humidity and leave them be.',
      keywords: 'lock down transfer',
      blocks: [
        'In its last days a chick works its head towards the air cell and gets ready to break out. It needs to lie still, in air damp enough to keep the membrane soft.',
        'For most birds lockdown starts three days before full term. For chickens that is Day 19. Books that count the set date as day 0 call the same date day 18.',
        {
          table: [
            ['Bird', 'Days', 'Lockdown'],
            ['Japanese quail', '17', 'Day 15'],
            ['Chicken', '21', 'Day 19'],
            ['Turkey', '28', 'Day 26'],
            ['Duck', '28', 'Day 26'],
          ],
        },
        {
          steps: [
            [
              'Take a last look',
              'Candle quickly, and remove any egg that is plainly clear or dead.',
            ],
            [
              'Stop turning',
              'Take the eggs off the turner. Remove it if no other batch needs it, as it can trap legs.',
            ],
            [
              'Lay them on a floor that grips',
              'Put them on their sides on mesh shelf liner, clear of the vents. Eggs with loose air cells stay upright.',
            ],
            [
              'Raise the humidity',
              'Fill the water channels. Aim for 68 % for chickens and 75 % for ducks and geese. The temperature can stay as it is.',
            ],
            [
              'Open the vents',
              'Hatching chicks need more air than ever. If the humidity falls, add a wet sponge.',
            ],
            ['Shut the lid', 'Use the wait to get the brooder ready.'],
          ],
        },
        {
          tip: [
            'Top up without opening',
            'Run a length of aquarium tube through a vent to the water channel, and fill it with a syringe.',
          ],
        },
        {
          warning: [
            'Once an egg has pipped, keep it shut',
            'Dry room air can shrink the membrane around a chick. If you must open up, be quick, and put in a warm, wet cloth as you close.',
          ],
        },
      ],
      related: ['hatch-day', 'brooder-setup', 'staggered-hatches'],
    },
    {
      id: 'staggered-hatches',
      summary: 'Eggs with different dates need a plan, and ideally a hatcher.',
      keywords: 'mixed species together second incubator setter weekly',
      blocks: [
        'Eggs in lockdown want damp air and stillness, while younger eggs want drier air and turning. Hatching also spreads fluff and germs. A second machine, used only as a hatcher, solves both problems.',
        {
          steps: [
            [
              'Set on one day each week',
              'That leaves time to hatch, clean and dry before the next eggs move across.',
            ],
            [
              'Keep each setting apart',
              'Pencil the date on the shells, and give each its own batch in Pipday.',
            ],
            [
              'Warm the hatcher a day ahead',
              'Check it with the same thermometer as the incubator.',
            ],
            ['Move the eggs at lockdown', 'Be quick and gentle, as the shells are thinner by now.'],
          ],
        },
        { heading: 'With one incubator' },
        'Run it a little drier between hatches, and weigh the younger eggs to see that they still lose enough. Keep turning them, and fence them off from the chicks with mesh. Clear out shells and fluff as soon as each hatch ends.',
        { heading: 'Different birds, one hatch day' },
        'Birds that share a temperature can share a lockdown, if the slowest go in first. These three all lock down on 26 March.',
        {
          table: [
            ['Bird', 'Days', 'Set on'],
            ['Duck', '28', '1 March'],
            ['Chicken', '21', '8 March'],
            ['Japanese quail', '17', '12 March'],
          ],
        },
        { tip: ['Hatch them in separate baskets', 'A duckling can easily trample a quail chick.'] },
      ],
      related: ['lockdown', 'hygiene', 'weighing-eggs'],
    },
  ],
  questions: [
    {
      question: 'Why is chicken lockdown on Day 19, not day 18?',
      answer:
        'It is the same date. Pipday counts the set date as Day 1, so 18 full days have passed on Day 19. Eggs set on 1 March lock down on 19 March either way.',
      guideId: 'lockdown',
    },
    {
      question: 'I missed lockdown. Is it too late?',
      answer:
        'No. Stop turning and raise the humidity now. If an egg has already pipped, lay it with the hole facing up.',
      guideId: 'lockdown',
    },
    {
      question: 'Can I open the incubator during lockdown?',
      answer:
        'A brief opening does little harm before any egg has pipped. After that, open it only for something that cannot wait, such as an empty water tray or a rotten egg.',
      guideId: 'lockdown',
    },
    {
      question: 'How do I get the humidity high enough?',
      answer:
        'Add more wet surface: sponges or cloths standing in covered pots that chicks cannot fall into. Do not close the vents to do it.',
      guideId: 'humidity',
    },
    {
      question: 'Is condensation on the window a problem?',
      answer:
        'A little mist as wet chicks emerge is normal. If water runs down the sides, open the vents further and take out a sponge.',
      guideId: 'lockdown',
    },
    {
      question: 'Can I hatch chicken and duck eggs together?',
      answer:
        'Yes. Set the duck eggs a week before the chicken eggs, or two weeks before for Muscovy, and they will lock down on the same day.',
      guideId: 'staggered-hatches',
    },
  ],
};
