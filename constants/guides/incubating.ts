import type { Stage } from '@/constants/guides/guide';

export const INCUBATING: Stage = {
  name: 'Incubating',
  summary: 'Heat, humidity and turning',
  articles: [
    {
      id: 'temperature',
      summary: 'What to aim for, where to measure and when to adjust.',
      keywords: 'heat hot cold spike overheating thermostat degrees',
      blocks: [
        'Temperature sets the pace of growth. Chicken eggs want {37.5} under a fan, or {38.3} at the top of the eggs in still air. Each batch shows the target for its own bird and incubator.',
        'Pipday flags a reading more than {step 0.5} from the target. One odd reading means little, as an egg warms and cools more slowly than the air. Several on the same side call for a change.',
        {
          table: [
            ['Chicken eggs', 'What follows'],
            ['Over {40.5}', 'Harm within minutes'],
            ['A little warm', 'Early hatch, weaker chicks'],
            ['A little cool', 'Late, drawn-out hatch'],
            ['{35} for a few hours', 'Growth only slows'],
            ['Under {27}', 'Growth pauses'],
          ],
        },
        { heading: 'Making a change' },
        {
          steps: [
            [
              'Look for a cause',
              'Sun on the lid, a cold night or a slipped probe is likelier than a faulty thermostat.',
            ],
            [
              'Move in small steps',
              'As a rule of thumb, change it by {step 0.2}, then wait two hours before you judge.',
            ],
            [
              'Watch the last week',
              'Large embryos give off heat, so a full incubator can creep upwards.',
            ],
          ],
        },
        {
          warning: [
            'Too hot is worse than too cool',
            'After a spike, open the lid until the eggs no longer feel hot, and fix the cause. Carry on, and candle in a few days.',
          ],
        },
      ],
      related: ['checking-instruments', 'power-cuts', 'humidity'],
    },
    {
      id: 'humidity',
      summary: 'Let the eggs dry at the right pace, and ignore the brief swings.',
      keywords: 'water moisture dry incubation wet bulb rh high low',
      blocks: [
        'An egg must lose water to make room for the chick’s first breath. Air that is too damp leaves a swollen chick with little to breathe. Air that is too dry leaves a small, weak one. The average over the weeks is what counts.',
        {
          table: [
            ['Bird', 'Incubating', 'Lockdown'],
            ['Chicken', '50 %', '68 %'],
            ['Japanese quail', '45 %', '70 %'],
            ['Duck', '55 %', '75 %'],
            ['Goose', '50 %', '75 %'],
            ['Turkey', '55 %', '72 %'],
            ['Emu', '30 %', '50 %'],
          ],
        },
        'These are starting points. Advice for chickens runs from 40 to 60 %, because shells and climates differ. The air cell or the scales will tell you what your own eggs need.',
        { heading: 'Changing it' },
        {
          points: [
            'To raise it, widen the wet surface: fill another channel or add a clean, damp sponge. Deeper water only lasts longer.',
            'To lower it, cover part of the water with foil, or open a vent further.',
            'Top up with lukewarm water, and keep it off the eggs.',
          ],
        },
        {
          warning: [
            'Wet bulb is not per cent',
            'Older charts give humidity as a wet-bulb reading in Fahrenheit. Their “86” means about 58 %. Weeks at 86 % would ruin a hatch.',
          ],
        },
      ],
      related: ['air-cell', 'weighing-eggs', 'lockdown'],
    },
    {
      id: 'turning',
      summary: 'At least three times a day, from Day 1 until lockdown.',
      keywords: 'turner rotate roll tilt hand',
      blocks: [
        'Turning keeps the embryo from sticking to the shell, and helps the blood vessels that feed it to spread. It matters most in the first week.',
        'Three turns a day is the least, and five or more is better. In one trial with chicken eggs, about 92 % of fertile eggs hatched with hourly turning, 76 % with six turns a day and 72 % with three.',
        { heading: 'By hand' },
        {
          steps: [
            ['Mark both sides', 'A pencilled X and O show at a glance which eggs are done.'],
            [
              'Roll each egg over',
              'Use clean, dry hands. Go one way this time, and back the other way next time.',
            ],
            [
              'Keep to an odd number',
              'With three or five turns, the egg spends each long night on a different side.',
            ],
            ['Stop at lockdown', 'The last turn for chicken eggs is on Day 18.'],
          ],
        },
        { heading: 'With a turner' },
        'Most tilt the eggs 45 degrees each way about once an hour, too slowly to notice. Mark an egg and look again later to be sure that it moves. In cups, eggs always stand point down.',
        {
          tip: [
            'Have a reminder for every turn',
            'Add turning times to your reminders in Settings, spread from early morning to bedtime.',
          ],
        },
      ],
      related: ['lockdown', 'shipped-eggs', 'temperature'],
    },
    {
      id: 'power-cuts',
      summary: 'In a power cut, keep the warmth in and do not give up.',
      keywords: 'outage blackout electricity failure unplugged cold',
      blocks: [
        'Hens leave the nest, and embryos are built to bear some cooling. A cut of two or three hours seldom does much harm, and some embryos have lived through 18 hours below {32}.',
        {
          steps: [
            ['Keep the lid shut', 'Note the time, and skip turning for now.'],
            [
              'Wrap the incubator',
              'Cover it with a cardboard box or blankets, leaving a vent clear.',
            ],
            [
              'Add gentle warmth',
              'If the cut drags on, tuck in sealed bottles of warm water, not touching the eggs. Watch that the air stays at or below your target.',
            ],
            [
              'Unwrap when the power returns',
              'A covered incubator can overheat. Check that its settings, fan and turner have come back.',
            ],
            [
              'Candle after 4–6 days',
              'By then you can tell which eggs kept growing. The hatch may be a day or more late.',
            ],
          ],
        },
        {
          warning: [
            'No flames, and no catching up',
            'Candles under a cover can start a fire. Afterwards, go back to the usual temperature: extra heat does more harm than the cold did.',
          ],
        },
        { heading: 'A full cabinet is different' },
        'Hundreds of eggs close to hatching make their own heat and use a lot of air. With the fan stopped they can overheat. Do not wrap them. Watch the top trays, and open the door if the temperature climbs.',
      ],
      related: ['temperature', 'late-hatch', 'candling'],
    },
    {
      id: 'waterfowl',
      summary: 'Waterfowl take longer, and like a daily cooling and misting.',
      keywords: 'goose duckling gosling muscovy mallard spray',
      blocks: [
        'Waterfowl eggs do best lying on their sides. Large goose and swan eggs may not roll properly in a turner, so check them, and turn by hand if need be.',
        {
          table: [
            ['Bird', 'Days', 'Lockdown'],
            ['Duck', '28', 'Day 26'],
            ['Muscovy duck', '35', 'Day 33'],
            ['Goose', '30', 'Day 28'],
            ['Swan', '36', 'Day 34'],
          ],
        },
        'Light geese can be out in 28 days and heavy ones take up to 35. Swans take 31 to 40, by species. Adjust the incubation days when you start the batch.',
        { heading: 'Cooling and misting' },
        'A sitting duck goes off to feed and comes back damp. Copy her once a day, from Day 10 until lockdown.',
        {
          steps: [
            [
              'Cool for about 15 minutes',
              'Lift the lid or take the tray out. Set a timer, as it is easy to forget them.',
            ],
            ['Spray lightly', 'Use clean, lukewarm water, and only once the shells have cooled.'],
            ['Close up', 'Let the incubator recover by itself.'],
          ],
        },
        {
          tip: [
            'Misting is not extra humidity',
            'Misted eggs lose more weight, not less. Aim for 14–15 % over the whole term.',
          ],
        },
        'Be patient at the end. As a rule of thumb, ducklings and goslings take 24 to 48 hours from the first crack to hatching.',
      ],
      related: ['weighing-eggs', 'helping-a-chick', 'brooder-setup'],
    },
    {
      id: 'ratites',
      summary: 'Ratite eggs need cooler, drier air, a fan and a set of scales.',
      keywords: 'ratites large big',
      blocks: [
        'Poultry settings are too hot and too damp for these eggs. Give them an incubator of their own, with a fan: still air cannot warm such a large egg evenly.',
        {
          table: [
            ['Bird', 'Days', 'Aim for'],
            ['Emu', '52', '{36.2}, 30 %'],
            ['Rhea', '38', '{36.4}, 45 %'],
            ['Ostrich', '42', '{36.4}, 25 %'],
          ],
        },
        {
          warning: [
            'Err on the cool side',
            'In one ostrich trial, 60 % of eggs hatched at {36.5} and only 34 % at {37.3}. Emu losses rise with just {step 0.3} too much, so act before a reading is flagged as high.',
          ],
        },
        {
          points: [
            'Set eggs within a week of laying, and turn them at least three times a day, back and forth.',
            'Weigh each egg weekly, aiming for a loss of 14–15 % by full term. In a damp climate the room may need a dehumidifier.',
            'Emu shells are too dark to candle, so Pipday plans weighings instead. Late on, a live egg may twitch on a flat surface.',
            'As a rule of thumb, do not mist them.',
          ],
        },
        'The hatch date is loose: emus take 46 to 56 days, rheas 36 to 44 and ostriches 36 to 45. Keep any egg that smells clean until that span has passed. Hatching half of the eggs set is a good result.',
      ],
      related: ['weighing-eggs', 'checking-instruments', 'late-hatch'],
    },
    {
      id: 'parrots',
      summary: 'These chicks hatch helpless, so plan their feeding first.',
      keywords: 'altricial budgie pigeon canary hand-rearing',
      blocks: [
        {
          warning: [
            'Who will feed the chicks?',
            'They hatch blind and nearly naked, and need feeding day and night. Before you set an egg, arrange parents or foster parents, or learn hand-feeding from a breeder or an avian vet. A wrong feed can kill.',
          ],
        },
        'Leave the eggs with the hen if you can. Parrot eggs that have had about two weeks under her hatch much better than those that start in a machine.',
        {
          table: [
            ['Bird', 'Days', 'Aim for'],
            ['Budgerigar', '18', '{37.2}, 55 %'],
            ['Cockatiel', '19', '{37.5}, 55 %'],
            ['Lovebird', '23', '{37.2}, 55 %'],
            ['Macaw', '26', '{37.2}, 50 %'],
            ['Cockatoo', '27', '{37.2}, 50 %'],
            ['Finch', '14', '{37.5}, 58 %'],
            ['Dove', '14', '{37.5}, 58 %'],
          ],
        },
        {
          points: [
            'These figures are for an incubator with a fan. Lay the eggs on their sides, and give them no daily cooling.',
            'Macaws take 24 to 29 days and cockatoos 21 to 33. Look up your species and adjust the batch.',
            'The humidity is a rule of thumb. Parrot eggs should lose about 16 % of their weight, so let the scales decide.',
            'Have a brooder steady at {36–37} before the first pip.',
          ],
        },
        {
          tip: [
            'Eggs started by the hen',
            'Use the day that she began sitting on the egg as its set date.',
          ],
        },
      ],
      related: ['weighing-eggs', 'air-cell', 'helping-a-chick'],
    },
  ],
  questions: [
    {
      question: 'What temperature do chicken eggs need?',
      answer: '{37.5} with a fan. In still air, {38.3} measured level with the top of the eggs.',
      guideId: 'temperature',
    },
    {
      question: 'The temperature spiked. Are the eggs lost?',
      answer:
        'Not always, as eggs warm more slowly than the air. The danger begins when the egg itself nears {40.5}. Fix the cause and candle in a few days.',
      guideId: 'temperature',
    },
    {
      question: 'I forgot to turn the eggs. Does it matter?',
      answer:
        'A missed turn, or even one missed day, rarely ends a hatch. Turn them now and go back to your routine.',
      guideId: 'turning',
    },
    {
      question: 'The water ran dry overnight. What now?',
      answer: 'Refill it and carry on. Until the eggs pip, only the average humidity matters.',
      guideId: 'humidity',
    },
    {
      question: 'Does dry incubation work?',
      answer:
        'It can in a damp climate, where the room supplies enough moisture. Weigh the eggs to be sure, and still raise the humidity at lockdown.',
      guideId: 'humidity',
    },
    {
      question: 'How long can eggs survive a power cut?',
      answer:
        'A few hours is usually harmless, and some survive a whole night. Warm them up as normal, and candle 4–6 days later before you decide.',
      guideId: 'power-cuts',
    },
  ],
};
