import type { DemoDocument } from './demoDocument.ts';

const MELE = { author: 'Mele Fonua', room: 'Joeys' } as const;
const DANIEL = { author: 'Daniel Okafor', room: 'Wombats' } as const;
const GRACE = { author: 'Grace Liu', room: 'Grace’s place' } as const;

// prettier-ignore
export const OTHER_ROOM_DOCUMENTS: DemoDocument[] = [
  { ...MELE, workdaysAgo: 1, type: 'observation', children: ['Lachie'], title: 'Paint between the fingers', outcomes: ['EYLF-4.1'], pictures: ['handprints', 'brushes'],
    body: 'Lachie touched the paint with one finger, studied it, and then went in with both hands. He pressed, lifted and looked again and again, laughing each time a print appeared.' },
  { ...MELE, workdaysAgo: 5, type: 'daily_update', children: 'room', title: 'Bubbles on the lawn', outcomes: ['EYLF-3.2'], pictures: ['dandelions'],
    body: `# Our day
      We took our blankets outside and chased bubbles across the grass. Finn and Yindi stomped on the low ones, and Amara pulled herself up to reach a high one. Everyone slept well.` },
  { ...MELE, workdaysAgo: 12, type: 'learning_story', children: ['Lachie', 'Hugo'], title: 'Your turn, my turn', outcomes: ['EYLF-1.4', 'EYLF-5.1'],
    body: `# What happened
      Lachie rolled the ball by accident, and Hugo rolled it back. There was a long pause. Then Lachie did it on purpose, and a game began that lasted eleven turns.
      # What learning did we see?
      Waiting, watching a face and answering are the beginnings of conversation.` },
  { ...MELE, workdaysAgo: 21, type: 'observation', children: ['Lachie'], title: 'First taste of orange', outcomes: ['EYLF-3.2'], pictures: ['citrus'],
    body: 'Lachie squeezed his orange until it dripped, licked his wrist and shuddered. Then he signed “more”, for the first time without a prompt.' },
  { ...MELE, workdaysAgo: 27, type: 'observation', children: ['Sana'], title: 'Sana settles in', outcomes: ['EYLF-1.1'],
    body: 'Sana crawled from my lap to the basket of scarves, looked back to check that I was still there, and stayed to explore for ten minutes.' },
  { ...DANIEL, workdaysAgo: 2, type: 'learning_story', children: ['Zoë', 'Min-jun', 'Will'], title: 'Will it float?', outcomes: ['EYLF-4.2'], pictures: ['boat', 'creek'],
    body: `# What happened
      Zoë’s foil boat sank under six shells. Min-jun suggested higher sides, and Will recorded each trial with tally marks. Their fourth design carried nineteen.
      # What learning did we see?
      They changed one thing at a time and used their records to settle a disagreement.` },
  { ...DANIEL, workdaysAgo: 8, type: 'daily_update', children: 'room', title: 'Our own planetarium', outcomes: ['EYLF-4.4'], pictures: ['rocket'],
    body: `# Our day
      We darkened the room, pricked holes in cups and shone torches through them. Māia told us how her family watches for Matariki, and we found the Southern Cross on the ceiling.` },
  { ...DANIEL, workdaysAgo: 16, type: 'observation', children: ['Harpreet', 'Tasia'], title: 'The flower shop opens', outcomes: ['EYLF-5.4'], pictures: ['garden'],
    body: 'Harpreet wrote the price list, sounding out each word, while Tasia made coins. When a customer had no money they agreed that a joke would do.' },
  { ...DANIEL, workdaysAgo: 24, type: 'observation', children: ['Mateo', 'Summer'], title: 'A fair way to choose', outcomes: ['EYLF-2.3'],
    body: 'Both children wanted the red bike. Summer fetched the sand timer, and Mateo added that whoever waits should get to be the traffic light.' },
  { ...GRACE, workdaysAgo: 3, type: 'daily_update', children: 'room', title: 'Marmalade morning', outcomes: ['EYLF-3.2'], pictures: ['citrus'],
    body: `# Our day
      We picked oranges from the back tree, washed them and took turns with the juicer. Poppy read the picture recipe aloud. A small jar is coming home in each bag.` },
  { ...GRACE, workdaysAgo: 14, type: 'learning_story', children: ['Yusuf', 'Chloe'], title: 'After the rain', outcomes: ['EYLF-4.1'], pictures: ['rainbow', 'creek'],
    body: `# What happened
      Yusuf noticed the sky in a puddle and stepped in to touch it. Chloe waited for the ripples to stop and told him, “It came back.” They tested every puddle on the way to the library.` },
];
