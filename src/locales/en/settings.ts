export const settings = {
  language: 'Language',
  appearance: 'Appearance',
  appearances: { system: 'Automatic', light: 'Light', dark: 'Dark' },
  community: 'Help other drivers',
  about: 'About Vaaro',
  version: 'Vaaro {{version}} · Free for every driver',
};
