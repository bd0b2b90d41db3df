import { getAttachmentFileName } from '@childcare/core/media/attachmentHeader.ts';
import {
  createDraft,
  createFramework,
  createOutcome,
  createPublishedDocument,
  publishDocument,
} from '@childcare/test-support/factories/documents.ts';
import { createAttachment, createPng, uploadMedia } from '@childcare/test-support/factories/media.ts';
import { createTwoFamilies, updateRow } from '@childcare/test-support/factories/people.ts';
import { readPdf } from '@childcare/test-support/readPdf.ts';
import { setUpTestServer } from '@childcare/test-support/setUpTestServer.ts';
import { beforeEach, expect, test } from '@jest/globals';

// pdfjs reads the box that stands for a character without a font as NUL.
const MISSING_GLYPH = '\0';

const server = setUpTestServer();
let fixture;

beforeEach(async () => {
  fixture = await createTwoFamilies(server);
});

function createStory(values) {
  return createPublishedDocument(server, { author: fixture.educator, children: [fixture.ownChild], ...values });
}

function addPhoto(document, size, values = {}) {
  const content = createPng(size);
  return uploadMedia(server, { author: fixture.educator, document, children: [fixture.ownChild], content, ...values });
}

async function exportPdf(document, user = fixture.parent) {
  const response = await server.createApiClient(user).exportDocumentPdf({ docId: document.id });
  const bytes = Buffer.from(await response.arrayBuffer());
  return { ...readPdf(bytes), bytes, fileName: getAttachmentFileName(response) };
}

test('prints the service, title, date, author, body, captions, outcomes and page numbers', async () => {
  const framework = await createFramework(server, { organisation: fixture.organisation });
  const document = await createStory({
    occurredOn: '2027-01-05',
    outcomes: [await createOutcome(server, { framework })],
  });
  await addPhoto(document, {}, { caption: 'By the fence' });

  const { text } = await exportPdf(document);

  expect(text).toMatch(
    /Banksia Early Learning.*Where do the bees go\?.*Tuesday 5 January 2027.*Priya Nair.*By the fence.*We followed a bee\..*EYLF-1\.1.*Children feel safe.*Page 1 of 1/,
  );
});

test('gives a parent neither another child’s name nor their photo', async () => {
  const { educator, ownChild, otherChild } = fixture;
  const values = { title: 'Mia and Noah dig', body: 'Noah found a worm.', children: [ownChild, otherChild] };
  const draft = await createDraft(server, { author: educator, ...values });
  await addPhoto(draft, { width: 41 }, { caption: 'Waiting for Noah' });
  await addPhoto(draft, { width: 42 }, { children: [otherChild] });
  await createAttachment(server, { document: draft, children: [ownChild], fileName: 'Song by Noah.txt' });

  const pdf = await exportPdf(await publishDocument(server, { document: draft, publisher: educator }));

  expect(pdf.fileName).toBe('Mia and a friend dig.pdf');
  expect(pdf.text).toContain('A friend found a worm.');
  expect(pdf.text + pdf.bytes.toString('latin1')).not.toContain('Noah');
  expect(pdf.images.map((image) => image.pixelWidth)).toEqual([41]);
});

test('leaves staff notes out of a staff export', async () => {
  const document = await createStory({ staffNotes: 'Refer to speech pathologist' });

  expect((await exportPdf(document, fixture.educator)).text).not.toContain('pathologist');
});

test('embeds a font for each script', async () => {
  const document = await createStory({ body: 'Nguyễn, Māia, 李明, 민준, محمد, आरव, ਹਰਪ੍ਰੀਤ, அருண், น้ำ and 🎨' });

  const { text } = await exportPdf(document);

  expect(text).toContain('Nguyễn, Māia, 李明, 민준');
  expect(text).not.toContain(MISSING_GLYPH);
});

test('draws a box for a script without a font', async () => {
  const document = await createStory({ body: '𓂀' });

  expect((await exportPdf(document)).text).toContain(MISSING_GLYPH);
});

test('keeps markup as text', async () => {
  const markup = '<script> #set page(width: 1cm) =SUM(A1) *bold* $x$ "]';
  await updateRow(server, 'appUser', fixture.educator.id, { name: 'Priya\r\n#Nair' });
  const document = await createStory({ title: '#panic()', body: markup });

  const { text, pages } = await exportPdf(document);

  expect(text).toContain(markup);
  expect(text).toMatch(/#panic\(\).*Priya #Nair/);
  expect(pages.map((page) => Math.round(page.width))).toEqual([595]);
});

test('renders every kind of rich text', async () => {
  const createParagraph = (text, marks?) => ({ type: 'paragraph', content: [{ type: 'text', text, marks }] });
  const createItems = (text) => [{ type: 'listItem', content: [createParagraph(text)] }];
  const content = [
    { ...createParagraph('Heading'), type: 'heading', attrs: { level: 2 } },
    createParagraph('Marked', [
      { type: 'bold' },
      { type: 'italic' },
      { type: 'link', attrs: { href: 'https://example.com' } },
    ]),
    { type: 'paragraph', content: [{ type: 'hardBreak' }] },
    { type: 'blockquote', content: [createParagraph('Quote')] },
    { type: 'bulletList', content: createItems('Bullet') },
    { type: 'orderedList', attrs: { start: 3 }, content: createItems('Third') },
  ];

  const { text } = await exportPdf(await createStory({ body: { type: 'doc', content } }));

  expect(text).toMatch(/Heading.*Marked.*Quote.*•.*Bullet.*3\..*Third/);
});

test.each([
  ['Mia’s day / 1', 'Mia’s day 1.pdf'],
  ['Two\r\n"lines"', 'Two lines.pdf'],
])('names the export of %j %j', async (title, expectedName) => {
  expect(await exportPdf(await createStory({ title }))).toMatchObject({ fileName: expectedName });
});

test('prints 30 photos whole, with no blank page', async () => {
  const document = await createStory();
  const heights = [60, 45, 107, 80, 14, 400];
  for (let index = 0; index < 30; index += 1) {
    await addPhoto(
      document,
      { width: 60 + index, height: heights[index % heights.length] },
      { caption: `Photo ${index}` },
    );
  }

  const { pages, images } = await exportPdf(document);

  expect(images.map((image) => image.pixelWidth)).toEqual(Array.from({ length: 30 }, (_, index) => 60 + index));
  expect(pages.filter((page) => page.images.length === 0)).toEqual([]);
  for (const { left, bottom, width, height, pixelWidth, pixelHeight } of images) {
    expect(width / height).toBeCloseTo(pixelWidth / pixelHeight, 1);
    expect(Math.min(left, bottom, pages[0].width - left - width, pages[0].height - bottom - height)).toBeGreaterThan(
      50,
    );
  }
});

test('records the export in the audit log', async () => {
  const document = await createStory();

  await exportPdf(document);

  const events = await server.database
    .selectFrom('auditEvent')
    .selectAll()
    .where('targetId', '=', document.id)
    .execute();
  expect(events).toContainEqual(expect.objectContaining({ action: 'document.exported', actorId: fixture.parent.id }));
});
