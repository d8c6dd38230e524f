import type { Stage } from '@/constants/guides/guide';

export const CANDLING: Stage = {
  name: 'Candling',
  summary: 'See how the eggs are doing',
  articles: [
    {
      id: 'candling',
      summary: 'Tell a live egg from a clear one or a blood ring.',
      keywords: 'candling candler flashlight veins infertile quitter',
      blocks: [
        'A bright light through the shell shows which eggs are growing, so that you can remove the others before they spoil. Candle chicken eggs on Day 7 and Day 14. A batch’s Table marks the days for other birds.',
        {
          steps: [
            ['Darken the room', 'Wash and dry your hands, and work over a folded towel.'],
            [
              'Light the blunt end',
              'Hold a bright LED torch against the shell, and close the gap with your fingers.',
            ],
            ['Turn the egg slowly', 'Look for veins first, then a dark spot and movement.'],
            [
              'Put it back',
              'As a rule of thumb, take under a minute an egg and ten minutes a tray.',
            ],
            [
              'Record the count',
              'On the batch’s Candling tab, enter the fertile, clear and early dead eggs.',
            ],
          ],
        },
        { heading: 'What you will see' },
        { picture: 'candled-eggs' },
        'These are chicken eggs. Quail reach each stage sooner, and geese later. By lockdown a live egg is dark everywhere but the air cell.',
        {
          tip: [
            'Not sure? Leave it in',
            'Brown, green and speckled shells hide a lot. Pencil a question mark on the egg, count it as fertile and look again in four days.',
          ],
        },
        {
          warning: [
            'Remove an egg that smells or weeps',
            'It is rotten, and may burst over the others. Lift it gently into a bag and take it outside.',
          ],
        },
      ],
      related: ['air-cell', 'weighing-eggs', 'unhatched-eggs'],
    },
    {
      id: 'air-cell',
      summary: 'The pocket at the blunt end shows whether the humidity is right.',
      keywords: 'air sac space bubble size drawdown',
      blocks: [
        'As water leaves an egg, air takes its place at the blunt end. The chick takes its first breaths from this pocket, so it has to be large enough by hatch day.',
        { picture: 'air-cell' },
        'As a rule of thumb, it fills a quarter to a third of the egg’s length by lockdown. Trace its edge in pencil each time you candle, and judge several eggs together.',
        {
          table: [
            ['Air cells', 'The air is', 'Humidity'],
            ['Too small', 'Too damp', 'Lower it'],
            ['Too large', 'Too dry', 'Raise it'],
          ],
        },
        'Move the humidity by about 5 points, and look again in three or four days. One egg that differs from the rest probably has an odd shell, and is no reason to change anything.',
        {
          tip: [
            'A sudden slant is good news',
            'A day or two before hatching, the cell dips steeply down one side. This is called drawdown, and it means that the chick is moving into place.',
          ],
        },
      ],
      related: ['weighing-eggs', 'humidity', 'shipped-eggs'],
    },
    {
      id: 'weighing-eggs',
      summary: 'Weight loss is the surest way to set the humidity.',
      keywords: 'scales grams moisture',
      blocks: [
        'Nearly all the weight that an egg loses is water, so scales measure what a hygrometer only hints at. A chicken egg should lose about 14 % by full term, which is 12 % by lockdown.',
        {
          table: [
            ['Chicken egg', 'Weight', 'Lost'],
            ['Day 1', '60 g', '0 %'],
            ['Day 7', '57.6 g', '4 %'],
            ['Day 13', '55.2 g', '8 %'],
            ['Day 19', '52.8 g', '12 %'],
          ],
        },
        {
          steps: [
            [
              'Weigh on the set day',
              'Use scales that read to a tenth of a gram, or a hundredth for tiny eggs. With kitchen scales, weigh a whole tray of eggs.',
            ],
            ['Repeat each week', 'Weigh the same eggs, at about the same hour.'],
            [
              'Enter the weights',
              'In the batch’s Log, tap Weigh eggs. Pipday projects the loss to full term and compares it with the bird’s target.',
            ],
            ['Correct early', 'Too much loss calls for more humidity, and too little for less.'],
          ],
        },
        'As a rule of thumb, a projection within 2 points of the target is on track. Otherwise move the humidity by 5 points, and weigh again in three days.',
        {
          tip: [
            'Go by the average',
            'Shells vary widely, and single eggs hatch well outside the target. Do not chase one odd egg.',
          ],
        },
      ],
      related: ['humidity', 'air-cell', 'ratites'],
    },
  ],
  questions: [
    {
      question: 'Does candling harm the embryo?',
      answer:
        'Not with a cool LED light, clean hands and a brief look. Dropping the egg is the real risk, so two or three candlings are enough.',
      guideId: 'candling',
    },
    {
      question: 'What is a blood ring?',
      answer:
        'A thin red line around the inside of the shell, with no web of veins. The embryo started and then died. Take the egg out and count it as early dead.',
      guideId: 'candling',
    },
    {
      question: 'How do I candle a dark shell?',
      answer:
        'Use a stronger torch in a fully dark room, and wait until about Day 10. Look for veins just under the air cell. If you cannot tell and it smells clean, leave it in.',
      guideId: 'candling',
    },
    {
      question: 'The embryo is not moving. Is it dead?',
      answer:
        'Probably not. Embryos rest, and late on they have little room. Sharp red veins are the better sign of life, as they fade soon after death.',
      guideId: 'candling',
    },
    {
      question: 'Why are so many of my eggs clear?',
      answer:
        'Usually the flock: too few or too many males, an old male, poor feed or the season. Long storage or a rough journey can also kill an embryo before it shows.',
      guideId: 'unhatched-eggs',
    },
    {
      question: 'An egg smells bad. What should I do?',
      answer:
        'Take it out now, gently, inside a bag. Look for beads of ooze to find it. Wipe the place where it lay, and wash your hands before touching the rest.',
      guideId: 'hygiene',
    },
  ],
};
