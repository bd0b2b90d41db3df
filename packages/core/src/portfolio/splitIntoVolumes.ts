import { MAX_VOLUME_PHOTO_COUNT, MAX_VOLUME_STORY_COUNT } from './portfolio.ts';

/** Keeps the order, and keeps each story in one volume. */
export function splitIntoVolumes<Story extends { photoCount: number }>(stories: readonly Story[]): Story[][] {
  const volumes: Story[][] = [];
  let photoCount = 0;
  for (const story of stories) {
    const volume = volumes.at(-1);
    if (volume && volume.length < MAX_VOLUME_STORY_COUNT && photoCount + story.photoCount <= MAX_VOLUME_PHOTO_COUNT) {
      volume.push(story);
      photoCount += story.photoCount;
    } else {
      volumes.push([story]);
      photoCount = story.photoCount;
    }
  }
  return volumes;
}
