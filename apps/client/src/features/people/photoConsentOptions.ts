import { PHOTO_CONSENT_LABELS, type PhotoConsent } from '@childcare/core/people/child.ts';
import type { Option } from '../../ui/Choice';

const DESCRIPTIONS: [PhotoConsent, string][] = [
  ['group', 'Other families may see a photo that their own child is in too.'],
  ['own_family', 'Photos are shown to this child’s family and nobody else’s.'],
  ['none', 'Photos that show this child are not shared with any family.'],
];

export const PHOTO_CONSENT_OPTIONS: Option<PhotoConsent>[] = DESCRIPTIONS.map(([value, description]) => ({
  value,
  description,
  label: PHOTO_CONSENT_LABELS[value],
}));
