import type { en } from '@/locales/en';

export const car: typeof en.car = {
  title: 'आपके पास CNG',
  ranks: {
    first: 'सबसे पास',
    second: 'दूसरा नज़दीकी',
    third: 'तीसरा नज़दीकी',
    fourth: 'चौथा नज़दीकी',
    fifth: 'पाँचवाँ नज़दीकी',
  },
  status: 'स्थिति',
  wait: 'इंतज़ार',
  distance: 'दूरी',
  hours: 'खुलने का समय',
  unknownHours: 'पता नहीं',
  awaitingLocation: 'आपकी लोकेशन अभी नहीं मिली',
  location: {
    locating: 'आपकी लोकेशन ढूँढ रहे हैं…',
    unavailable: 'आपकी लोकेशन नहीं मिल रही। हर मिनट फिर कोशिश कर रहे हैं।',
    denied: 'गाड़ी रोककर फ़ोन में वारो खोलें और लोकेशन की अनुमति दें।',
  },
  noStations: {
    loading: 'पंप लोड हो रहे हैं…',
    ready: 'अभी कोई CNG पंप सूची में नहीं है।',
    failed: 'पंप लोड नहीं हुए। हर मिनट फिर कोशिश कर रहे हैं।',
  },
  navigationFailed: 'नक्शे का ऐप नहीं खुला। फिर कोशिश करें।',
};
