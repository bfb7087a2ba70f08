import type { en } from '@/locales/en';

export const station: typeof en.station = {
  reportWait: 'इंतज़ार बताएँ',
  reportRange: 'पंप से {{limit}} मीटर के अंदर रिपोर्ट कर सकते हैं।',
  addFavorite: 'पसंदीदा में जोड़ें',
  removeFavorite: 'पसंदीदा से हटाएँ',
  sharedWait: '{{summary}} (वारो पर {{time}} बजे की रिपोर्ट)',
  closedMessage: 'इस पंप पर अब CNG नहीं मिलती। नक्शे पर दूसरा पंप देखें।',
  missing: {
    title: 'पंप नहीं मिला',
    message: 'लिंक गलत या पुराना हो सकता है। नक्शे पर पंप खोजें।',
    openMap: 'नक्शा खोलें',
    failedTitle: 'इस पंप की जानकारी लोड नहीं हुई',
  },
  estimate: {
    title: 'इंतज़ार का अनुमान',
    fresh: 'ताज़ा',
    stale: 'थोड़ा पुराना',
    basis_one: '{{count}} रिपोर्ट · {{age}}',
    basis_other: '{{count}} रिपोर्ट · आख़िरी {{age}}',
    noGasAge: 'आख़िरी सूचना {{age}}',
    invitation: 'इस पंप पर हैं? दूसरों को इंतज़ार बताएँ।',
  },
  typical: {
    weekday: 'आम इंतज़ार, सोम–शुक्र',
    weekend: 'आम इंतज़ार, शनि–रवि',
    best: 'सबसे कम {{time}} के आसपास',
    atThisHour: 'इस समय आम तौर पर {{wait}}',
    source: 'पिछले 4 हफ़्तों से',
    chart: 'घंटे के हिसाब से आम इंतज़ार: {{entries}}',
  },
  reports: {
    title: 'हाल की रिपोर्ट',
    emptyTitle: 'अभी कोई रिपोर्ट नहीं',
    emptyMessage: 'यहाँ गैस भरवाएँ तो पहली रिपोर्ट आप करें।',
    own: 'आपकी रिपोर्ट',
    pressure: {
      normal: 'प्रेशर ठीक',
      low: 'कम प्रेशर',
    },
    pumpStatus: {
      open: 'पंप चालू',
      closed: 'पंप बंद',
      no_gas: 'गैस नहीं',
    },
  },
};
