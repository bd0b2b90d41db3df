import { expect, test } from '@jest/globals';
import { createFileName, splitFileName } from './fileName.ts';

test.each([
  ['Mia’s day / 1', 'Mia’s day 1.pdf'],
  ['../../etc/passwd', 'etc passwd.pdf'],
  ['Line\r\nbreak', 'Line break.pdf'],
  ['<script>', 'script.pdf'],
  ['李明 🎨', '李明 🎨.pdf'],
  [' ... ', 'Untitled.pdf'],
])('names %j as %j', (text, expectedName) => {
  expect(createFileName(text, 'pdf')).toBe(expectedName);
});

test('shortens a long name at a grapheme boundary', () => {
  expect(createFileName('🎨'.repeat(200), 'pdf')).toBe(`${'🎨'.repeat(45)}.pdf`);
});

test.each([
  ['Menu.v2.docx', { baseName: 'Menu.v2', extension: 'docx' }],
  ['Notes for Mr. Park', { baseName: 'Notes for Mr. Park', extension: '' }],
])('splits %j', (fileName, expectedParts) => {
  expect(splitFileName(fileName)).toEqual(expectedParts);
});
