import type { en } from '@/locales/en';

export const map: typeof en.map = {
  nearMe: 'मेरे पास',
  addStation: 'छूटा हुआ पंप जोड़ें',
  showList: 'सूची देखें',
  cluster: 'यहाँ {{value}} पंप हैं',
  chooseStation: 'खोलने के लिए एक चुनें',
  loading: 'पंप लोड हो रहे हैं…',
  filters: {
    shortWait: '10 मिनट से कम',
    favorite: 'पसंदीदा',
    openNow: 'अभी खुले',
  },
  location: {
    title: 'आप कहाँ हैं?',
    locate: 'मेरी लोकेशन दिखाएँ',
    locating: 'आपकी लोकेशन खोज रहे हैं…',
    undetermined: 'पास के पंप देखने के लिए आपकी लोकेशन चाहिए।',
    denied: 'पास के पंप देखने के लिए लोकेशन की अनुमति दें।',
    noFix: 'लोकेशन नहीं मिली। फ़ोन में लोकेशन चालू करें।',
  },
  card: {
    fastest: 'पास में सबसे तेज़ पंप',
    likelyFastest: 'पास में शायद सबसे तेज़ पंप',
    nearest: 'सबसे पास का पंप',
    withDrive: 'रास्ते समेत {{duration}}',
    directions: 'इस पंप का रास्ता',
    reportFirst: 'वहाँ पहुँचकर इंतज़ार की पहली रिपोर्ट आप दें।',
    atPump: 'आप इस पंप पर हैं',
    confirm: 'अब भी {{wait}}?',
  },
  list: {
    sortLabel: 'पंपों का क्रम',
    nearest: 'नज़दीक',
    fastest: 'जल्दी',
    total: 'कुल {{duration}}',
    fastestExplanation: 'रास्ता और इंतज़ार मिलाकर। इंतज़ार पता न हो तो {{wait}} माना है।',
  },
  loadFailed: {
    title: 'पंप लोड नहीं हो सके',
    message: 'इंटरनेट जाँचकर फिर कोशिश करें।',
  },
  noStations: {
    title: 'नक्शे पर अभी कोई पंप नहीं है',
    message: 'आप जहाँ गैस भरवाते हैं, वह पंप जोड़ें।',
  },
  noneNearby: {
    title: '{{radiusKm}} किमी में कोई पंप नहीं है',
    message: 'यहाँ कोई पंप जानते हैं? दूसरे ड्राइवरों के लिए जोड़ें।',
  },
  noneAvailable: {
    title: 'पास में कोई पंप चालू नहीं है',
    message: '{{radiusKm}} किमी के पंप बंद या बिना गैस के लगते हैं।',
  },
  noMatch: {
    title: 'ऐसा कोई पंप नहीं मिला',
    message: 'अभी {{radiusKm}} किमी में आपके फ़िल्टर के हिसाब से कोई पंप नहीं है।',
    inView: 'यहाँ फ़िल्टर के हिसाब से पंप नहीं है।',
    clear: 'सभी दिखाएँ',
  },
  noFavorites: {
    title: 'अभी कोई पसंदीदा पंप नहीं है',
    message: 'पंप खोलकर दिल का निशान दबाएँ, वह यहाँ दिखेगा।',
  },
  noResults: {
    title: 'कुछ नहीं मिला',
    message: 'स्पेलिंग जाँचें, या इलाके का नाम लिखें।',
  },
  search: {
    placeholder: 'पंप या शहर खोजें',
    stations: 'पंप',
    towns: 'शहर और गाँव',
    townNear: '{{name}}, {{town}} के पास',
    townsFailed: 'शहर नहीं खोज सके। इंटरनेट जाँचें।',
    hint: {
      title: 'कौन सा पंप या शहर चाहिए?',
      message: 'नाम, इलाका या कंपनी गुजराती, हिंदी या अंग्रेज़ी में लिखें।',
    },
  },
};
