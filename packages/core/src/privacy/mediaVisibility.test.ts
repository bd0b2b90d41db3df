import { expect, test } from '@jest/globals';
import { getMediaHiddenReason } from './mediaVisibility.ts';

function createMedia(consentsByChildId, values = {}) {
  const tags = Object.entries(consentsByChildId).map(([childId, photoConsent]) => ({ childId, photoConsent }));
  return { showsChildren: true, hasBeenShared: false, tags, ...values };
}

test.each([
  ['their child alone', createMedia({ mia: 'own_family' })],
  ['their child with a child who has group consent', createMedia({ mia: 'own_family', noah: 'group' })],
  ['their two children without group consent', createMedia({ mia: 'own_family', leo: 'own_family' })],
  ['shared artwork without any consent', createMedia({ mia: 'none', noah: 'none' }, { showsChildren: false })],
  ['their child from before they withdrew consent', createMedia({ mia: 'none' }, { hasBeenShared: true })],
])('shows a family an item of %s', (_, media) => {
  expect(getMediaHiddenReason(media, ['mia', 'leo'])).toBeNull();
});

test.each([
  ['untagged', [], createMedia({})],
  ['untagged', [], createMedia({}, { showsChildren: false })],
  ['other_children_only', ['noah'], createMedia({ noah: 'group' })],
  ['other_children_only', ['noah'], createMedia({ noah: 'group' }, { showsChildren: false })],
  ['no_group_consent', ['noah'], createMedia({ mia: 'group', noah: 'own_family', ava: 'group' })],
  ['no_consent', ['mia'], createMedia({ mia: 'none' })],
  ['no_consent', ['noah'], createMedia({ mia: 'group', noah: 'none' })],
  ['no_consent', ['noah'], createMedia({ mia: 'group', noah: 'none' }, { hasBeenShared: true })],
])('hides an item with reason %s and childIds %j', (code, childIds, media) => {
  expect(getMediaHiddenReason(media, ['mia', 'leo'])).toEqual({ code, childIds });
});
