import { getShortName } from '@childcare/core/people/child.ts';
import Camera from 'lucide-react-native/icons/camera';
import type { ReactElement } from 'react';
import { useProfile } from '../../app/contexts';
import { useNavigator } from '../../navigation/useNavigator';
import { Banner } from '../../ui/Banner';

/** Asks a guardian for photo consent until they have chosen for each child. */
export function PhotoConsentBanner(): ReactElement | null {
  const ward = useProfile().wards.find(({ photoConsent, restricted }) => photoConsent === null && !restricted);
  const navigator = useNavigator();
  if (!ward) {
    return null;
  }
  return (
    <Banner
      icon={Camera}
      tone="violet"
      message={`Choose who can see photos of ${getShortName(ward)}`}
      onPress={() => navigator.open('PhotoConsent')}
    />
  );
}
