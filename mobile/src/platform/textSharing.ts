import { setStringAsync } from 'expo-clipboard';
import { Share } from 'react-native';

/** expo-sharing takes only files, so text goes to the same system sheet through React Native. */
export async function shareText(message: string): Promise<void> {
  await Share.share({ message });
}

export async function copyText(text: string): Promise<void> {
  const isCopied = await setStringAsync(text);
  if (!isCopied) throw new Error('Clipboard.setStringAsync returned false');
}
