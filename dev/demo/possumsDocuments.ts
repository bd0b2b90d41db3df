import type { DemoDocument } from './demoDocument.ts';

const PRIYA = { author: 'Priya Nair', room: 'Possums' } as const;
const TOM = { author: 'Tom Becker', room: 'Possums' } as const;

// prettier-ignore
export const POSSUMS_DOCUMENTS: DemoDocument[] = [
  { ...PRIYA, workdaysAgo: 0, type: 'learning_story', children: ['Mia', 'Noah'], title: 'Where do the bees go?', outcomes: ['EYLF-2.4', 'EYLF-4.1'],
    pictures: [{ name: 'bee', children: ['Mia'], caption: 'The bee that started it all' }, 'dandelions', 'beeDrawing', 'garden', { name: 'brushes', children: ['Mia', 'Noah'] }],
    body: `# What happened
      Mia spotted a bee in the asters and called Noah over. Together they followed it along the fence, counting each flower it visited. They reached eleven before it flew over the shed.
      > It’s taking the yellow home for its babies.
      # What learning did we see?
      Both children kept their attention on one question for twenty minutes, and tested their ideas by watching instead of touching. Back inside, Mia drew the bee from memory and checked its stripes against our insect book.
      # Where to next?
      We will set out a shallow dish of water with stones for the bees to land on, and keep a tally of who visits.` },
  { ...PRIYA, workdaysAgo: 0, type: 'observation', status: 'draft', children: ['Aarav'], title: 'A ramp for the marbles', pictures: ['rocket'],
    body: 'Aarav propped a gutter on two blocks, then three, and said the marble goes “more faster when it’s a mountain”.' },
  { ...PRIYA, workdaysAgo: 1, type: 'learning_story', status: 'draft', children: ['Isla', 'Zara'], title: 'The dandelion wishes', pictures: ['dandelions'],
    body: `# What happened
      Isla showed Zara how to hold the stem low and blow gently. They ran after the seeds to see where each one landed.` },
  { ...TOM, workdaysAgo: 1, type: 'observation', status: 'submitted', children: ['Leo'], title: 'Leo writes the first letter of his name', outcomes: ['EYLF-5.4'], pictures: ['boat'],
    body: 'Leo finished his boat, turned the page over and drew two careful lines. “That’s my L. It’s a corner.” He then found the same shape on his locker.' },
  { ...PRIYA, workdaysAgo: 1, type: 'daily_update', children: 'room', title: 'Sour, sweet and in between', outcomes: ['EYLF-3.2', 'EYLF-5.1', 'NQS-2.1'], pictures: ['citrus'],
    body: `# Our day
      We sliced lemons, limes and oranges, held them up to the window and then, bravely, tasted them. Omar sorted the slices from sweetest to sourest, and Evie asked for lemon twice.
      # Children’s voices
      > It makes my ears go squeaky!
      # Ask me about
      Which fruit had the most seeds?` },
  { ...PRIYA, workdaysAgo: 2, type: 'observation', children: ['Zara'], title: 'Zara mixes a new green', outcomes: ['EYLF-4.2'], pictures: ['brushes', 'caterpillar'],
    body: 'The green paint had run out. Zara tried blue with a little yellow, frowned, and added yellow one brushful at a time until it matched the leaf on the table. She wrote a “recipe” in dots so that others could make it too.' },
  { ...TOM, workdaysAgo: 3, type: 'learning_story', children: ['Tama', 'Isla', 'Leo', 'Mia'], title: 'Building a dam at bush kinder', outcomes: ['EYLF-1.4', 'EYLF-4.2', 'NQS-1.2', 'NQS-3.2'], pictures: ['creek', 'boat'],
    body: `# What happened
      After the rain the creek was running, and Tama wanted to make it stop. Isla and Leo carried rocks while Mia packed the gaps with wet leaves. Each time the water found a way through, they stood back and talked about where it was sneaking out.
      # What learning did we see?
      The group shared one plan, gave each other jobs and treated every leak as information. Before we left they took the dam apart “so the tadpoles can get home”.
      # A question for home
      Where does the rain go at your place?` },
  { ...PRIYA, workdaysAgo: 4, type: 'reflection', staffOnly: true, children: ['Evie'], title: 'Calmer mornings with the hens', outcomes: ['EYLF-1.1', 'NQS-5.1', 'NQS-6.1'],
    body: `# What happened
      Goodbyes have been hard for Evie this month. On the two mornings that she took the scraps out to the hens, she settled within minutes.
      # What will we change?
      We had been offering comfort when she may have wanted a purpose. The scrap bucket will wait by the door for her, and we will review this with Dan in two weeks.` },
  { ...PRIYA, workdaysAgo: 6, type: 'observation', children: ['Mia'], title: 'Everyone in my house', outcomes: ['EYLF-1.3', 'EYLF-5.3'], pictures: ['family'],
    body: 'Mia drew her family in order of height and named each person as she went. She gave her little brother the biggest smile, “because he has four teeth now”, and asked how to write the word home.' },
  { ...TOM, workdaysAgo: 7, type: 'daily_update', children: 'room', title: 'A wall of hands', outcomes: ['EYLF-2.1'], pictures: ['handprints', 'brushes'],
    body: `# Our day
      Everyone chose a colour and added a handprint to our welcome wall. We compared sizes, found that no two were alike, and practised washing right up to our elbows.
      # Reminders
      Please pack a spare T-shirt. More paint is coming.` },
  { ...PRIYA, workdaysAgo: 9, type: 'learning_story', children: ['Noah', 'Aarav'], title: 'Three, two, one, lift-off', outcomes: ['EYLF-4.1', 'EYLF-5.1'], pictures: ['rocket'],
    body: `# What happened
      A fridge box became a rocket. Noah drew the control panel while Aarav made tickets and checked that every passenger had a hat. They counted backwards from ten, starting again each time a number went missing.
      # What learning did we see?
      The boys kept one story going for most of the morning, and made room in it for each new arrival.` },
  { ...TOM, workdaysAgo: 11, type: 'observation', children: ['Linh'], title: 'Counting in two languages', outcomes: ['EYLF-1.3', 'EYLF-5.1'],
    body: 'Linh set the lunch table, counting the bowls in Vietnamese and the cups in English. When the others joined in, she slowed down and said each number again for them to copy.' },
  { ...PRIYA, workdaysAgo: 13, type: 'learning_story', children: ['Mia', 'Ruby', 'Zara'], title: 'Who made the rainbow?', outcomes: ['EYLF-4.2', 'EYLF-4.4'], pictures: ['rainbow'],
    body: `# What happened
      A stripe of colour appeared on the floor at rest time. Ruby tried to cover it with a cushion and it jumped on top. Mia and Zara searched the room until they found the sun shining through a jar of water.
      > If we move the jar, we can put the rainbow to bed.
      # Where to next?
      Prisms and torches will be on the discovery table next week.` },
  { ...TOM, workdaysAgo: 15, type: 'observation', children: ['Jack'], title: 'All the way across', outcomes: ['EYLF-3.2', 'EYLF-1.2'],
    body: 'Jack has been working on the balance beam for weeks. Today he waved away my hand, put his arms out and crossed it alone. He went straight back to the start to show a younger child where to look.' },
  { ...PRIYA, workdaysAgo: 17, type: 'daily_update', children: 'room', title: 'Planting day', outcomes: ['EYLF-2.4'], pictures: ['garden', 'dandelions', 'bee'],
    body: `# Our day
      We turned the compost, met a great many worms and planted sunflowers along the fence. Each child has a stick marking how tall they think theirs will grow.
      # Ask me about
      What does a seed need to wake up?` },
  { ...PRIYA, workdaysAgo: 20, type: 'observation', children: ['Omar'], title: 'Omar makes room', outcomes: ['EYLF-1.4'],
    body: 'A new child stood at the edge of the sandpit. Omar looked up, moved his truck aside and held out the second spade. “You can do the tunnel. It’s the best bit.”' },
  { ...TOM, workdaysAgo: 23, type: 'learning_story', children: ['Mia', 'Evie'], title: 'The very patient caterpillar watchers', outcomes: ['EYLF-2.4', 'EYLF-5.2'], pictures: ['caterpillar', 'citrus'],
    body: `# What happened
      Mia and Evie found a caterpillar on the lemon tree and checked on it every hour. They brought it the storybook so that it would know what to do next.
      # What learning did we see?
      They connected a familiar story with a living thing, and noticed where the two differed: “This one only likes leaves.”` },
  { ...PRIYA, workdaysAgo: 26, type: 'reflection', staffOnly: true, children: ['Tama', 'Jack'], title: 'Is pack-away time too rushed?', outcomes: ['NQS-1.1', 'NQS-1.3'],
    body: `# What happened
      Tama and Jack were upset three times this week when their building had to come down for lunch.
      # What will we change?
      Our routine was serving the adults. We will keep one shelf for work in progress and give a five-minute warning.` },
  { ...PRIYA, workdaysAgo: 29, type: 'daily_update', children: 'room', title: 'Our first walk to the creek', outcomes: ['EYLF-2.1', 'EYLF-3.2'], pictures: ['creek'],
    body: `# Our day
      We began with our Acknowledgement of Country, agreed on our boundaries and sat very still to count sounds. We heard seven, including a whipbird and somebody’s tummy.` },
];
