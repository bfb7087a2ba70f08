import * as Linking from 'expo-linking';
import { Share } from 'react-native';

/** Hands the driver over to another app. */
export interface LinkOpener {
  openUrl(url: string): Promise<void>;
  openSystemSettings(): Promise<void>;
  shareText(text: string): Promise<void>;
}

export const systemLinkOpener: LinkOpener = {
  async openUrl(url) {
    await Linking.openURL(url);
  },
  openSystemSettings: () => Linking.openSettings(),
  async shareText(text) {
    await Share.share({ message: text });
  },
};
