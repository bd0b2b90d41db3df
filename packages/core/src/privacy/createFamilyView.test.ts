import { describe, expect, test } from '@jest/globals';
import * as fc from 'fast-check';
import { createRichText, getPlainText } from '../richText/richText.ts';
import { createFamilyView, createRedactor, findNamedCandidates, listFamilyTexts } from './createFamilyView.ts';
import { addAmbiguousNames, selectNameCandidates } from './nameCandidates.ts';

function createChild(firstName, lastName, roomId = 'possums') {
  return { id: firstName.toLowerCase(), roomId, firstName, lastName, preferredName: null };
}

const candidates = [createChild('Mia', 'Walker'), createChild('Noah', 'Chen'), createChild('Jack', 'Reid')];
const bold = [{ type: 'bold' }];

function createText(text, marks?) {
  return marks ? { type: 'text', text, marks } : { type: 'text', text };
}

function createBody(...content) {
  return { type: 'doc', content: [{ type: 'paragraph', content }] };
}

function createMedia(childId, values = {}) {
  const tags = [{ childId, photoConsent: 'own_family' }];
  return { caption: '', fileName: null, showsChildren: true, hasBeenShared: false, tags, ...values };
}

function createDocument(values) {
  return { title: '', body: createRichText(''), exemptPhrases: [], media: [], ...values };
}

function createView(values) {
  return createFamilyView(createDocument(values), { familyChildIds: ['mia'], candidates });
}

test('gives the range of a replacement in the title and in its source', () => {
  expect(createView({ title: 'Mia and Noah Chen dig' }).title).toEqual({
    text: 'Mia and a friend dig',
    replacements: [
      { text: 'a friend', start: 8, end: 16, source: { text: 'Mia and Noah Chen dig', start: 8, end: 17 } },
    ],
  });
});

test('replaces a name that spans formatting', () => {
  const body = createBody(createText('With '), createText('No', bold), createText('ah Chen today'));

  expect(createView({ body }).body).toEqual(
    createBody(createText('With '), createText('a friend', bold), createText(' today')),
  );
});

test('gives the same text wherever formatting splits it', () => {
  const text = 'Mia, Noah C. and Jack’s tower fell. Noah laughed.';
  const offsets = fc.uniqueArray(fc.integer({ min: 1, max: text.length - 1 }));

  fc.assert(
    fc.property(offsets, (splitOffsets) => {
      const starts = [0, ...splitOffsets.toSorted((left, right) => left - right)];
      const body = createBody(...starts.map((start, index) => createText(text.slice(start, starts[index + 1]))));
      expect(getPlainText(createView({ body }).body)).toBe('Mia and friends’ tower fell. A friend laughed.');
    }),
  );
});

test('replaces names in headings, quotes, nested lists and after a hard break', () => {
  const [paragraph] = createBody(createText('Noah'), { type: 'hardBreak' }, createText('Noah')).content;
  const list = { type: 'bulletList', content: [{ type: 'listItem', content: [paragraph] }] };
  const content = [
    { type: 'heading', attrs: { level: 2 }, content: [createText('Noah')] },
    { type: 'blockquote', content: [{ type: 'orderedList', content: [{ type: 'listItem', content: [list] }] }] },
  ];

  expect(getPlainText(createView({ body: { type: 'doc', content } }).body)).toBe('A friend\nA friend\nA friend');
});

test('marks the text nodes that are replacements', () => {
  const view = createView({ body: createRichText('Mia asked a friend and Noah.') });

  expect(view.body.content[0].content.map((node) => view.bodyReplacements.has(node))).toEqual([false, true, false]);
});

test.each(['https://example.com/noah-chen', 'https://example.com/?q=%4Eoah%20%E0', 'mailto:noah.chen@example.com'])(
  'removes the link %s and keeps its text',
  (href) => {
    const body = createBody(createText('the video', [{ type: 'link', attrs: { href } }, ...bold]));

    expect(createView({ body }).body).toEqual(createBody(createText('the video', bold)));
  },
);

test('keeps a link that names no other child', () => {
  const body = createBody(createText('the video', [{ type: 'link', attrs: { href: 'https://example.com/mia' } }]));

  expect(createView({ body }).body).toEqual(body);
});

test('replaces names in captions and attachment names', () => {
  const { media } = createView({ media: [createMedia('mia', { caption: 'With Noah', fileName: 'Mia & Noah.pdf' })] });

  expect(media).toMatchObject([{ caption: { text: 'With a friend' }, fileName: { text: 'Mia & a friend.pdf' } }]);
});

test('lists hidden media with the reason', () => {
  const source = createMedia('noah');

  expect(createView({ media: [source] })).toMatchObject({
    media: [],
    hiddenMedia: [{ source, reason: { code: 'other_children_only', childIds: ['noah'] } }],
  });
});

test.each([
  ['Jack and the Beanstalk', 'Jack read JACK AND THE BEANSTALK.', 'A friend read JACK AND THE BEANSTALK.'],
  ['Noah’s Ark', "Noah built Noah's ark.", "A friend built Noah's ark."],
  ['Jack 2', 'Jack saw Jack 2.', 'A friend saw Jack 2.'],
  ['saw Noah', 'We saw Noah Chen.', 'We saw a friend.'],
  [' ', 'We saw Noah.', 'We saw a friend.'],
])('applies the exempt phrase %j only where it occurs whole', (phrase, title, expected) => {
  expect(createView({ title, exemptPhrases: [phrase] }).title.text).toBe(expected);
});

test('finds the children named in any part of a document', () => {
  const body = createBody(createText('video', [{ type: 'link', attrs: { href: 'https://example.com/%6Aack' } }]));
  const document = createDocument({ body, media: [createMedia('mia', { fileName: 'noah.pdf' })] });

  expect(findNamedCandidates(listFamilyTexts(document), candidates).map((child) => child.id)).toEqual(['jack', 'noah']);
});

describe('candidates', () => {
  function redactWithChild(text, child, taggedChildIds = ['mia']) {
    const serviceChildren = addAmbiguousNames([createChild('Mia', 'Walker'), child], ['Priya Nair']);
    const family = { familyChildIds: ['mia'], candidates: selectNameCandidates(serviceChildren, taggedChildIds) };
    return createRedactor(family, [])(text).text;
  }

  test('hides an untagged child of another room', () => {
    expect(redactWithChild('With Noah', createChild('Noah', 'Chen', 'koalas'))).toBe('With a friend');
  });

  describe.each(['May', 'Priya'])('the ambiguous name %s', (name) => {
    test('stays for an untagged child of another room', () => {
      expect(redactWithChild(`With ${name}`, createChild(name, 'Shah', 'koalas'))).toBe(`With ${name}`);
    });

    test('is hidden for a child who shares a room with a tagged child', () => {
      expect(redactWithChild(`With ${name}`, createChild(name, 'Shah'))).toBe('With a friend');
    });

    test('is hidden for a tagged child of another room', () => {
      const child = createChild(name, 'Shah', 'koalas');

      expect(redactWithChild(`With ${name}`, child, ['mia', child.id])).toBe('With a friend');
    });

    test.each(['Shah', 'S'])('is hidden in any room when %s follows it', (surname) => {
      expect(redactWithChild(`With ${name} ${surname}`, createChild(name, 'Shah', 'koalas'))).toBe('With a friend');
    });
  });
});
