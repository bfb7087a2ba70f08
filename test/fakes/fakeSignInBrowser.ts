export function createFakeSignInBrowser() {
  return {};
}
