import type { Stage } from '@/constants/guides/guide';

export const BROODING: Stage = {
  name: 'Brooding',
  summary: 'Warm, fed and safe chicks',
  articles: [
    {
      id: 'brooder-setup',
      summary: 'A warm end, a cool end, dry bedding, feed and water.',
      keywords: 'brooding box pen litter temperature',
      blocks: [
        'Chicks cannot keep themselves warm until they have feathers. Have the brooder running a day before the hatch, so that the floor is warm too.',
        {
          steps: [
            [
              'Choose a draught-free pen',
              'As a rule of thumb, a square metre suits 20 chicken chicks for their first month. Fit a mesh lid against pets and rats.',
            ],
            [
              'Cover the floor',
              'Use paper towel for a few days, then dust-free pine shavings. Newspaper is too slippery, and cedar irritates their lungs.',
            ],
            [
              'Heat one end only',
              'Measure at chick height under a lamp. Set a heat plate so that their backs just touch it.',
            ],
            [
              'Add feed and water',
              'Put both just outside the warm spot. Fill a shallow drinker with pebbles, so that small chicks cannot drown.',
            ],
          ],
        },
        { heading: 'Easing off the heat' },
        'Lower it by about {step 2.8} a week, until it matches the room. A brooder in Pipday shows the weekly target for its own bird.',
        {
          table: [
            ['Week', 'Chicks', 'Ducklings'],
            ['1', '{35.0}', '{32.0}'],
            ['2', '{32.2}', '{29.2}'],
            ['3', '{29.4}', '{26.4}'],
            ['4', '{26.6}', '{23.6}'],
            ['5', '{23.8}', '{21.0}'],
            ['6', '{21.0}', '{21.0}'],
          ],
        },
        {
          tip: [
            'Believe the chicks first',
            'Huddled and shrill means cold. Panting at the edges means hot. All on one side means a draught. Spread out and murmuring is just right.',
          ],
        },
      ],
      related: ['heat-lamp-safety', 'first-week', 'parrots'],
    },
    {
      id: 'heat-lamp-safety',
      summary: 'Hang it so that it cannot fall, or use a heat plate.',
      keywords: 'fire bulb light heater',
      blocks: [
        'A hot bulb above dry bedding is the greatest danger in raising chicks. For a small brood, a heat plate is much safer, costs less to run and lets them sleep in the dark.',
        { heading: 'If you use a lamp' },
        {
          steps: [
            [
              'Hang it twice',
              'Use a chain, and a second chain or wire to a separate fixing. Never trust a clamp, or hang it by its cable.',
            ],
            [
              'Keep its distance',
              'As a rule of thumb, leave at least 50 cm (20 inches) to bedding, cardboard and wood, or more if the maker says so.',
            ],
            [
              'Use the right fitting',
              'It needs a ceramic holder rated for the bulb, and a wire guard.',
            ],
            [
              'Plug it into the wall',
              'Use a socket with an RCD (GFCI), and avoid extension leads.',
            ],
            [
              'Keep water away',
              'One splash can shatter a hot bulb, and ducklings splash a long way.',
            ],
            [
              'Check it daily',
              'Look over the fixings and cable. Dust it when it is unplugged and cold.',
            ],
          ],
        },
        {
          warning: [
            'Coated bulbs can poison birds',
            'Some shatterproof bulbs are coated with PTFE, whose fumes kill birds. Buy one that is sold for brooding and is free of it.',
          ],
        },
        {
          tip: [
            'Fit a smoke alarm',
            'Put it near the brooder, and be sure that you can hear it from your bed. Keep a spare bulb too.',
          ],
        },
      ],
      related: ['brooder-setup', 'first-week'],
    },
    {
      id: 'first-week',
      summary: 'First drink, first feed and the troubles to catch early.',
      keywords: 'new chicks care food pasty butt spraddle sick',
      blocks: [
        'Most losses come in the first few days, from chilling or from not finding the water. Look in several times a day. This guide is for chicks that feed themselves, not for parrots, finches or doves.',
        {
          steps: [
            [
              'Show them the water',
              'Dip the tip of each beak as you move the chick in. Keep the water lukewarm and fresh.',
            ],
            [
              'Scatter the first feed',
              'Sprinkle starter crumb on paper by the feeder. Crush it for quail. Turkey poults may need showing more than once.',
            ],
            ['Check at bedtime', 'A fed chick has a soft, rounded crop at the base of its neck.'],
            ['Keep it dry', 'Change wet bedding daily, as disease thrives in it.'],
          ],
        },
        { heading: 'Starter feed, as a rule of thumb' },
        {
          table: [
            ['For', 'Protein'],
            ['Chickens', '18–20 %'],
            ['Ducks and geese', '20–22 %, with added niacin'],
            ['Quail, turkeys and game birds', '26–28 %'],
          ],
        },
        {
          warning: [
            'Never give layer feed',
            'It holds enough calcium to damage a chick’s kidneys.',
          ],
        },
        { heading: 'Troubles to catch early' },
        {
          points: [
            'Pasted vent: soften the dried droppings with a warm, wet cloth, without pulling. Dry the chick, and check the heat.',
            'Splayed legs: give a floor that grips, and join the legs at their normal width with a soft bandage for a few days. Check it daily.',
            'A weak, chilled chick: warm it first, then offer water. Never squirt it into the beak.',
          ],
        },
        'Call a vet the same day if you see gasping, bloody droppings or several deaths together.',
      ],
      related: ['brooder-setup', 'heat-lamp-safety', 'hygiene'],
    },
  ],
  questions: [
    {
      question: 'How warm should the brooder be?',
      answer:
        'Start the warm end at {35} for chicks and {32} for ducklings, and lower it by about {step 2.8} a week. Always leave a cool end.',
      guideId: 'brooder-setup',
    },
    {
      question: 'Why are my chicks cheeping so loudly?',
      answer:
        'Shrill, steady calls mean that they are cold, thirsty, hungry or alone. Check the heat first.',
      guideId: 'brooder-setup',
    },
    {
      question: 'When can chicks go outside?',
      answer:
        'Once they are fully feathered and off heat. As a rule of thumb that is six weeks for chickens, and later in cold weather.',
      guideId: 'brooder-setup',
    },
    {
      question: 'Can ducklings eat chick feed?',
      answer:
        'Waterfowl starter is better, as ducklings need more niacin for their legs. For a short spell, use unmedicated chick crumb with brewer’s yeast, with water beside it.',
      guideId: 'first-week',
    },
    {
      question: 'When can ducklings swim?',
      answer:
        'Brooder ducklings soak through and chill quickly. As a rule of thumb, allow a few watched minutes in shallow, warm water after the first week, then dry them under the heat.',
      guideId: 'first-week',
    },
    {
      question: 'Is a heat plate better than a lamp?',
      answer:
        'For a small brood indoors, yes: it is far less likely to start a fire. It does not warm the air, so check the maker’s lowest room temperature before using it in a shed.',
      guideId: 'heat-lamp-safety',
    },
  ],
};
