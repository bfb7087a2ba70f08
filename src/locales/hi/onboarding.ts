import type { en } from '@/locales/en';

export const onboarding: typeof en.onboarding = {
  step: '{{total}} में से चरण {{number}}',
  language: {
    title: 'निकलने से पहले जानें CNG की लाइन',
    message: 'अपनी भाषा चुनें',
  },
  safety: {
    title: 'पहले रुकें, फिर फ़ोन',
    useWhenSafe: 'वारो तभी चलाएँ जब सुरक्षित हो, गाड़ी चलाते समय कभी नहीं।',
    followPumpRules: 'गैस भरवाते समय फ़ोन दूर रखें।',
    estimates: 'इंतज़ार का समय दूसरे ड्राइवर बताते हैं। लाइन बदलती रहती है, अनुमान की गारंटी नहीं है।',
    accept: 'समझ आ गया',
  },
  location: {
    title: 'पास के पंप खोजें',
    nearby: 'आपकी लोकेशन से पास के पंप पहले दिखते हैं।',
    reports: 'इंतज़ार बताते समय इससे पक्का होता है कि आप पंप पर हैं।',
    noTracking: 'वारो बैकग्राउंड में आपको कभी ट्रैक नहीं करता।',
  },
};
