import { Linking } from 'react-native';

/** The URLs with which the system opens the app. */
export interface DeepLinkSource {
  getLaunchUrl(): Promise<string | null | undefined>;
  /** Reports the URLs that arrive after the launch. Returns the unsubscriber. */
  subscribe(listener: (url: string) => void): () => void;
}

/** With the CarPlay scenes installed, URLs reach React Native's `Linking` but not expo-linking. */
export const systemDeepLinks: DeepLinkSource = {
  getLaunchUrl: () => Linking.getInitialURL(),
  subscribe(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },
};
