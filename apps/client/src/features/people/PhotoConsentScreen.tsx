import type { Ward } from '@childcare/core/accounts/profile.ts';
import { getShortName } from '@childcare/core/people/child.ts';
import Camera from 'lucide-react-native/icons/camera';
import type { ReactElement } from 'react';
import { getErrorMessage } from '../../api/errorMessages';
import { useRouteMutation } from '../../api/useRouteMutation';
import { useProfile } from '../../app/contexts';
import { useNavigator } from '../../navigation/useNavigator';
import { Button } from '../../ui/Button';
import { RadioGroup } from '../../ui/Choice';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { PHOTO_CONSENT_OPTIONS } from './photoConsentOptions';

function WardConsent({ ward }: { ward: Ward }): ReactElement {
  const setConsent = useRouteMutation('setPhotoConsent', {
    invalidates: ['getProfile'],
    successMessage: 'Choice saved',
  });
  return (
    <RadioGroup
      label={`Photos of ${getShortName(ward)}`}
      options={PHOTO_CONSENT_OPTIONS}
      value={setConsent.isPending ? setConsent.variables.photoConsent : (ward.photoConsent ?? undefined)}
      error={setConsent.error ? getErrorMessage(setConsent.error) : undefined}
      onChange={(photoConsent) => setConsent.mutate({ childId: ward.id, photoConsent })}
    />
  );
}

export function PhotoConsentScreen(): ReactElement {
  const wards = useProfile().wards.filter((ward) => !ward.restricted);
  const navigator = useNavigator();
  if (wards.length === 0) {
    return (
      <Screen title="Photo consent">
        <EmptyState
          icon={Camera}
          title="Nothing to choose"
          message="Your service looks after photo consent. Talk to them about any change."
        />
      </Screen>
    );
  }
  return (
    <Screen title="Photo consent" footer={<Button label="Done" onPress={navigator.goBack} />}>
      <Text color="textSecondary">
        You can change this at any time, and a stricter choice also hides earlier photos from other families. If
        guardians choose differently, the stricter choice applies.
      </Text>
      {wards.map((ward) => (
        <WardConsent key={ward.id} ward={ward} />
      ))}
    </Screen>
  );
}
