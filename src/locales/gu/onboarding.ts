import type { en } from '@/locales/en';

export const onboarding: typeof en.onboarding = {
  step: '{{total}} માંથી પગલું {{number}}',
  language: {
    title: 'નીકળતાં પહેલાં જાણો CNGની લાઇન',
    message: 'તમારી ભાષા પસંદ કરો',
  },
  safety: {
    title: 'પહેલાં થોભો, પછી ફોન',
    useWhenSafe: 'સલામત હોય ત્યારે જ વારો વાપરો, વાહન ચલાવતાં ક્યારેય નહીં.',
    followPumpRules: 'ગેસ ભરાવતી વખતે ફોન બાજુ પર મૂકો.',
    estimates: 'રાહનો સમય બીજા ડ્રાઇવરો જણાવે છે. લાઇન બદલાતી રહે છે, અંદાજની ખાતરી નથી.',
    accept: 'સમજાઈ ગયું',
  },
  location: {
    title: 'નજીકના પંપ શોધો',
    nearby: 'તમારા લોકેશનથી નજીકના પંપ પહેલાં દેખાય છે.',
    reports: 'તમે રાહ જણાવો ત્યારે તમે પંપ પર છો તેની ખાતરી થાય છે.',
    noTracking: 'વારો બૅકગ્રાઉન્ડમાં તમને ક્યારેય ટ્રૅક કરતી નથી.',
  },
};
