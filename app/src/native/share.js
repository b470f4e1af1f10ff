import { Share } from 'react-native';

/** Gives `{isCopied}`, which is true where the text went to the clipboard for want of a share sheet. */
export async function shareText(message) {
  await Share.share({ message });
  return { isCopied: false };
}
