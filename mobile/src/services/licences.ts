import { Linking } from 'react-native';

import { SERVER_ADDRESS } from '@/api/http';

export async function openLicences(): Promise<void> {
  await Linking.openURL(`${SERVER_ADDRESS}/notices.txt`);
}
