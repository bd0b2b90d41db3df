import { parseLinkAddress } from '@childcare/core/richText/editorOutput.ts';
import { useState, type ReactElement } from 'react';
import { Button } from '../../ui/Button';
import { Sheet } from '../../ui/Sheet';
import { TextField } from '../../ui/TextField';

interface Props {
  href: string | undefined;
  /** An empty `href` removes the link. */
  onChange(href: string): void;
  onClose(): void;
}

export function LinkAddressSheet({ href, onChange, onClose }: Props): ReactElement {
  const [address, setAddress] = useState(href ?? '');
  const [error, setError] = useState<string>();

  function applyLink(nextHref: string | null): void {
    if (nextHref === null) {
      setError('Enter a web or e-mail address');
      return;
    }
    onClose();
    onChange(nextHref);
  }

  return (
    <Sheet
      title="Web link"
      onClose={onClose}
      footer={
        <>
          <Button label="Save link" onPress={() => applyLink(parseLinkAddress(address))} />
          {href !== undefined && <Button label="Remove link" variant="text" onPress={() => applyLink('')} />}
        </>
      }
    >
      <TextField
        label="Web or e-mail address"
        value={address}
        onChangeText={setAddress}
        onSubmitEditing={() => applyLink(parseLinkAddress(address))}
        error={error}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
      />
    </Sheet>
  );
}
