import type { en } from '@/locales/en';

export const reminders: typeof en.reminders = {
  title: 'पंप पर रिमाइंडर',
  status: {
    off: 'पंप पहुँचने पर इंतज़ार बताने की याद दिलाएँ',
    on: 'आपके पास के 20 पंपों के लिए चालू',
    unavailable: 'उपलब्ध नहीं — सेटिंग देखें',
  },
  heading: 'पंप पहुँचने पर याद दिलाएँगे',
  disclosure:
    'आप पंप पर पहुँचे, यह जानने के लिए वारो आपकी लोकेशन इस्तेमाल करता है, तब भी जब ऐप बंद हो या इस्तेमाल में न हो।',
  privacy: 'आपका रास्ता कभी ट्रैक नहीं होता। आप किस पंप पर गए, यह इसी फ़ोन में रहता है।',
  frequency: 'एक पंप के लिए 2 घंटे में ज़्यादा से ज़्यादा एक रिमाइंडर।',
  permissionsTitle: 'फ़ोन में ये अनुमति चाहिए',
  permissions: {
    notifications: { title: 'नोटिफ़िकेशन', hint: 'रिमाइंडर दिखाने के लिए' },
    location: { title: 'लोकेशन', hint: 'पास के पंप चुनने के लिए' },
    backgroundLocation: { title: 'हर समय लोकेशन', hint: '“{{option}}” चुनें और सटीक लोकेशन चालू रखें' },
  },
  backgroundOption: { android: 'हमेशा के लिए अनुमति दें', ios: 'हमेशा' },
  permissionStatus: { granted: 'मंज़ूर', undetermined: 'बाकी', denied: 'बंद' },
  turnOn: 'रिमाइंडर चालू करें',
  turnOff: 'रिमाइंडर बंद करें',
  notification: {
    title: 'पंप पर हैं? इंतज़ार कितना है, बताएँ।',
    body: '{{name}} · गाड़ी रोकने के बाद ही टैप करें।',
  },
};
