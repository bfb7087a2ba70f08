import type { en } from '@/locales/en';

export const settings: typeof en.settings = {
  language: 'भाषा',
  appearance: 'थीम',
  appearances: { system: 'अपने आप', light: 'लाइट', dark: 'डार्क' },
  community: 'दूसरे ड्राइवरों की मदद करें',
  about: 'वारो के बारे में',
  version: 'वारो {{version}} · हर ड्राइवर के लिए मुफ़्त',
};
