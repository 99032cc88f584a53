import { getStringAsync, setStringAsync } from 'expo-clipboard';
import { Share } from 'react-native';

export type Handover = 'shared' | 'copied' | 'failed';

export async function copyText(text: string): Promise<Handover> {
  return (await setStringAsync(text).catch(() => false)) ? 'copied' : 'failed';
}

/**
 * Where there is no share sheet, as in some browsers, the message is copied. Nothing may wait on
 * this: on iOS it never settles if the walker picks an app and then cancels.
 */
export const shareText = (message: string): Promise<Handover> =>
  Share.share({ message }).then(
    () => 'shared',
    () => copyText(message),
  );

export const pastedText = () => getStringAsync().catch(() => '');
