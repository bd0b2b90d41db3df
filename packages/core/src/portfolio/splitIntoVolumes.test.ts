import { expect, test } from '@jest/globals';
import { splitIntoVolumes } from './splitIntoVolumes.ts';

test.each([
  { storyCount: 0, photoCount: 4, expectedLengths: [] },
  { storyCount: 200, photoCount: 4, expectedLengths: [200] },
  { storyCount: 201, photoCount: 4, expectedLengths: [200, 1] },
  { storyCount: 60, photoCount: 30, expectedLengths: [26, 26, 8] },
  { storyCount: 401, photoCount: 0, expectedLengths: [400, 1] },
])('splits $storyCount stories of $photoCount photos each', ({ storyCount, photoCount, expectedLengths }) => {
  const volumes = splitIntoVolumes(Array.from({ length: storyCount }, () => ({ photoCount })));

  expect(volumes.map((volume) => volume.length)).toEqual(expectedLengths);
});
