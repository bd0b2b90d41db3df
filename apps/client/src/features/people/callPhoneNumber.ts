import { Linking } from 'react-native';

export function callPhoneNumber(phone: string): void {
  void Linking.openURL(`tel:${phone.replace(/[^\d+]/g, '')}`);
}
