import { Share } from 'react-native';

/** Hands the text to the share sheet as a message. A browser saves it as a file of this name. */
export async function shareText(_name: string, text: string): Promise<void> {
  await Share.share({ message: text });
}
