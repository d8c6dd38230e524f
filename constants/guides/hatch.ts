import type { Stage } from '@/constants/guides/guide';

export const HATCH: Stage = {
  name: 'Hatch',
  summary: 'From first pip to cleaning up',
  articles: [
    {
      id: 'hatch-day',
      summary: 'Pip, rest, unzip: most of hatching is waiting.',
      keywords: 'pipping pipped zip zipping',
      blocks: [
        'Chicken eggs usually hatch on Day 21 or the day after, so Pipday shows two dates. The times below are rules of thumb for chickens. Waterfowl and parrots can take twice as long.',
        {
          steps: [
            [
              'The internal pip',
              'The beak breaks into the air cell. There is nothing to see, but you may hear cheeping.',
            ],
            [
              'The external pip',
              'Some 12 to 24 hours later, a small raised crack appears near the blunt end.',
            ],
            [
              'The long rest',
              'For up to a day, little seems to happen. The chick is drawing in its yolk, and the blood from the vessels that line the shell.',
            ],
            [
              'Unzipping',
              'It turns inside the egg, cutting a ring, and pushes off the cap. This often takes under an hour.',
            ],
            [
              'Drying off',
              'It lies wet and worn out, then fluffs up over several hours. It does no harm by knocking the other eggs about.',
            ],
          ],
        },
        {
          warning: [
            'A resting chick is not stuck',
            'Peeling the shell during the long rest can make it bleed to death. Keep the lid shut and the vents open.',
          ],
        },
        { heading: 'Moving the chicks' },
        'A whole batch takes 24 to 36 hours. The yolk feeds a chick meanwhile, so the first can wait a day for the rest. Move dry chicks in one quick group, and leave none without water for more than 48 hours, or 24 for quail.',
        {
          tip: [
            'Record it when it is over',
            'Tap Record hatch once the last egg has had its chance. That finishes the batch and opens its report.',
          ],
        },
      ],
      related: ['helping-a-chick', 'late-hatch', 'brooder-setup'],
    },
    {
      id: 'late-hatch',
      summary: 'Wait three more days, and check before you switch off.',
      keywords: 'overdue past due not hatching no pips nothing float test',
      blocks: [
        'A day late is common, and those chicks are usually fine. The likeliest cause is an incubator that ran slightly cool. Stored eggs, large eggs and power cuts add time too.',
        {
          steps: [
            [
              'Check the date and the bird',
              'Chicken eggs set on 1 March reach full term on 22 March. Muscovy eggs take a week longer than other ducks.',
            ],
            [
              'Change nothing',
              'Hold the lockdown temperature and humidity. More heat will not hurry them.',
            ],
            ['Listen', 'In a quiet room you may hear tapping or cheeping, or see an egg rock.'],
            [
              'Candle at two days past due',
              'Do it only if no egg has pipped. Movement, or the shadow of a beak in the air cell, means a live chick.',
            ],
            [
              'Decide at three days past due',
              'An egg with no sound, movement or pip is very unlikely to hatch. Give any that shows life more time.',
            ],
          ],
        },
        {
          tip: [
            'Some birds need longer',
            'Geese, swans, pheasants, large parrots and ratites can run up to a week past the usual figure. Wait out the whole span for your species.',
          ],
        },
        {
          warning: [
            'Skip the float test',
            'Water chills an egg, and drowns the chick if there is a crack that you missed. Candling tells you more.',
          ],
        },
        { heading: 'Next time' },
        'As a rule of thumb, running {step 0.5} cool throughout delays a hatch by about a day. Test your thermometer before you raise the setting.',
      ],
      related: ['helping-a-chick', 'unhatched-eggs', 'checking-instruments'],
    },
    {
      id: 'helping-a-chick',
      summary: 'Why waiting is safer, and what to do as a last resort.',
      keywords: 'assist assisted helping stuck shrink wrapped membrane bleeding',
      blocks: [
        'Until the very end, a chick’s blood runs through the lining of the shell and its yolk lies outside its body. Help that comes too early kills chicks that would have hatched alone, and opening the lid puts the other eggs at risk.',
        { heading: 'Leave it alone if' },
        {
          points: [
            'It pipped less than 24 hours ago, or 48 for waterfowl, parrots and a pip at the pointed end. These times are rules of thumb.',
            'You can see red veins in the membrane.',
            'It is breathing steadily and making chewing or yawning movements.',
          ],
        },
        { heading: 'Think about helping if' },
        {
          points: [
            'It began to unzip, then made no progress for several hours.',
            'It is well past those times, and the membrane has dried tight, brown and leathery.',
          ],
        },
        { heading: 'As a last resort' },
        {
          steps: [
            [
              'Work warm and clean',
              'Wash your hands and a pair of blunt tweezers. Keep the egg out for only a few minutes.',
            ],
            [
              'Dampen the membrane',
              'Use a cotton bud and warm water, well away from the nostrils. If red veins show, put the egg back.',
            ],
            [
              'Lift away tiny pieces',
              'Start at the pip and keep to the blunt end, over the air cell.',
            ],
            [
              'Let the chick finish',
              'Free the cap only, and return the egg to the incubator. Never pull a chick out.',
            ],
          ],
        },
        {
          warning: [
            'Stop at any blood or yolk',
            'Press a bleeding spot gently with dry tissue, put the egg back and wait several hours. For a parrot or a ratite, call an avian vet before you start.',
          ],
        },
        'Some chicks fail to hatch because something is wrong with them, and they may not live whatever you do. If one is suffering, ask a vet to help.',
      ],
      related: ['hatch-day', 'late-hatch', 'first-week'],
    },
    {
      id: 'unhatched-eggs',
      summary: 'When each egg stopped tells you what to change.',
      keywords: 'breakout eggtopsy troubleshooting poor hatch rate failed died',
      blocks: [
        'Opening the eggs that failed is not pleasant, but nothing teaches you more. First candle them to be sure that none is alive. Wear gloves, work outdoors and open each at the blunt end. Bin any that smell, unopened.',
        {
          table: [
            ['You find', 'Look into'],
            ['Clear: no blood or embryo', 'The males, the flock’s feed and health, long storage'],
            [
              'Early death: a blood ring or tiny embryo',
              'Rough transport, wrong temperature, too little turning, infection',
            ],
            ['Died half grown', 'Overheating, stale air, infection'],
            [
              'Dead in shell: fully formed, no pip',
              'Humidity over the whole term, temperature, ventilation',
            ],
            [
              'Pipped, but did not hatch',
              'Dry air at the hatch, an opened lid, a badly placed chick',
            ],
          ],
        },
        { heading: 'What is normal' },
        'Every hatch has losses. As rules of thumb for chickens, 5–15 % of eggs are clear, and a home incubator hatches 70–85 % of the fertile ones. Even commercial hatcheries seldom pass 85 % of all the eggs set.',
        'The report gives two hatch rates. If the rate of fertile eggs is good but the rate of eggs set is poor, look to the flock or the seller. If both are poor, look to storage and the incubator.',
        {
          tip: [
            'Change one thing at a time',
            'In a dozen eggs, one loss is 8 %. Trust a pattern across batches more than a single result.',
          ],
        },
      ],
      related: ['checking-instruments', 'weighing-eggs', 'hygiene'],
    },
    {
      id: 'hygiene',
      summary: 'Protect the next hatch, and your household.',
      keywords: 'disinfect sanitise sanitize wash bacteria salmonella exploded mould mold',
      blocks: [
        'Warm, damp air suits germs as well as it suits eggs. Clean the incubator on the day that the last chick leaves, before the mess dries hard.',
        {
          steps: [
            [
              'Unplug and empty it',
              'Bag the shells and liners. Lift fluff from the fan and heater with a soft brush and a vacuum cleaner.',
            ],
            [
              'Wash',
              'Scrub the trays and base in warm, soapy water. Only wipe the parts that hold electrics.',
            ],
            [
              'Disinfect',
              'It works only on clean surfaces. Use an incubator disinfectant, at the strength and for the time on its label. Never mix products.',
            ],
            [
              'Rinse and dry',
              'Let every part dry fully, then run the machine empty for a few hours before you store it.',
            ],
          ],
        },
        { heading: 'If an egg bursts' },
        'Move the other eggs somewhere warm, and wipe off splashes with dry paper towel. Clean the incubator at once, air it and put them back. Check them by smell each day afterwards.',
        {
          warning: [
            'Healthy chicks can carry salmonella',
            'Wash your hands with soap after touching eggs, chicks or their things, and keep them all out of the kitchen. Children under five, and anyone pregnant, elderly or with weak immunity, are safest just watching.',
          ],
        },
        {
          tip: [
            'Youngest first',
            'Tend the eggs, then the chicks, then the adult birds, so that you carry nothing back.',
          ],
        },
      ],
      related: ['choosing-eggs', 'staggered-hatches', 'first-week'],
    },
  ],
  questions: [
    {
      question: 'How long does it take from pip to hatch?',
      answer:
        'As a rule of thumb, 12 to 24 hours for chickens and up to 48 for ducks and geese. For most of that time you will see no change.',
      guideId: 'hatch-day',
    },
    {
      question: 'It is Day 21 and nothing is happening. Is that bad?',
      answer:
        'No. Chicken eggs reach full term the day after Day 21, and a cool incubator adds more. Keep everything steady until three days past due.',
      guideId: 'late-hatch',
    },
    {
      question: 'Should I help a chick out of its shell?',
      answer:
        'Almost never. A chick that seems stuck is usually still taking in its yolk and blood, and peeling the shell can kill it.',
      guideId: 'helping-a-chick',
    },
    {
      question: 'How long can chicks stay in the incubator?',
      answer:
        'Until they are dry and fluffy, and comfortably for a day. Move them to feed and water within 48 hours, or 24 for quail.',
      guideId: 'hatch-day',
    },
    {
      question: 'A chick pipped at the wrong end. Can it hatch?',
      answer:
        'Many do. It has missed the air cell, so it needs longer after the pip. Keep the hole facing up and clear, and wait.',
      guideId: 'helping-a-chick',
    },
    {
      question: 'Why did my eggs hatch early?',
      answer:
        'Bantams and small eggs are often a day ahead. Any earlier suggests a warm incubator: test the thermometer, and try {step 0.5} lower next time.',
      guideId: 'temperature',
    },
    {
      question: 'What is a good hatch rate?',
      answer:
        'As rules of thumb, 70–85 % of fertile eggs in a home incubator, and about half of the eggs set if they came by post.',
      guideId: 'unhatched-eggs',
    },
  ],
};
