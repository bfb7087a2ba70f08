/** A `DeepLinkSource`. `openUrl` delivers a URL to the running app. */
export function createFakeDeepLinks({ launchUrl = null } = {}) {
  const listeners = new Set();
  const deepLinks = {
    launchUrl,
    getLaunchUrl: async () => deepLinks.launchUrl,
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    openUrl: (url) => listeners.forEach((listener) => listener(url)),
  };
  return deepLinks;
}
