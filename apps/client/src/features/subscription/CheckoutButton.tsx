import { useMutation } from '@tanstack/react-query';
import CreditCard from 'lucide-react-native/icons/credit-card';
import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import { getErrorMessage } from '../../api/errorMessages';
import { useProfile, useUserScope } from '../../app/contexts';
import { Button } from '../../ui/Button';
import { FieldError } from '../../ui/Field';

/** Opens the checkout page in the browser. The profile is refreshed when the admin returns to the app. */
export function CheckoutButton(): ReactElement {
  const { api, device } = useUserScope();
  const isActive = useProfile().organisation.subscriptionStatus === 'active';
  const { mutate, isPending, error } = useMutation({
    mutationFn: async () => Linking.openURL(device.apiUrl + (await api.getCheckoutLink({})).link),
  });
  return (
    <>
      <Button
        label={isActive ? 'Manage subscription' : 'Go to checkout'}
        icon={CreditCard}
        isLoading={isPending}
        onPress={() => mutate()}
      />
      <FieldError message={error ? getErrorMessage(error) : undefined} />
    </>
  );
}
