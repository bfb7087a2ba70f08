export interface SignInBrowser {
  pageUrl: string;
}

export function createSignInBrowser(pageUrl: string): SignInBrowser {
  return { pageUrl };
}
