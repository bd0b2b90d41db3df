import { useState, type ReactElement } from 'react';
import { useServices } from '../../app/contexts';
import { AccountHeading } from '../accounts/AccountHeading';
import { PIN_LENGTH } from './deviceLock';
import { PinPad } from './PinPad';

export function ChoosePinForm({ userId, onChosen }: { userId: string; onChosen?(): void }): ReactElement {
  const { deviceLock } = useServices();
  const [firstPin, setFirstPin] = useState<string>();
  const [error, setError] = useState<string>();

  function handlePin(pin: string): void {
    if (pin === firstPin) {
      void deviceLock.setPin(userId, pin).then(onChosen);
      return;
    }
    setError(firstPin === undefined ? undefined : 'Those didn’t match. Start again.');
    setFirstPin(firstPin === undefined ? pin : undefined);
  }

  return (
    <>
      <AccountHeading
        title={firstPin === undefined ? 'Choose a PIN' : 'Enter it again'}
        message={`${PIN_LENGTH} digits that open your account on this device, even offline.`}
      />
      <PinPad error={error} onComplete={handlePin} />
    </>
  );
}
