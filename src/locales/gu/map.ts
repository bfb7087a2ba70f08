import type { en } from '@/locales/en';

export const map: typeof en.map = {
  nearMe: 'મારી નજીક',
  addStation: 'ખૂટતો પંપ ઉમેરો',
  showList: 'યાદી જુઓ',
  cluster: 'અહીં {{value}} પંપ છે',
  chooseStation: 'ખોલવા માટે એક પસંદ કરો',
  loading: 'પંપ લોડ થાય છે…',
  filters: {
    shortWait: '10 મિનિટથી ઓછી',
    favorite: 'મનપસંદ',
    openNow: 'અત્યારે ખુલ્લા',
  },
  location: {
    title: 'તમે ક્યાં છો?',
    locate: 'મારું લોકેશન બતાવો',
    locating: 'તમારું લોકેશન શોધીએ છીએ…',
    undetermined: 'નજીકના પંપ જોવા તમારું લોકેશન જોઈશે.',
    denied: 'નજીકના પંપ જોવા લોકેશનની મંજૂરી આપો.',
    noFix: 'લોકેશન મળ્યું નહીં. ફોનમાં લોકેશન ચાલુ કરો.',
  },
  card: {
    fastest: 'નજીકમાં સૌથી ઝડપી પંપ',
    likelyFastest: 'નજીકમાં કદાચ સૌથી ઝડપી પંપ',
    nearest: 'સૌથી નજીકનો પંપ',
    withDrive: 'રસ્તા સાથે {{duration}}',
    directions: 'આ પંપનો રસ્તો',
    reportFirst: 'ત્યાં પહોંચીને રાહનો પહેલો રિપોર્ટ તમે આપો.',
    atPump: 'તમે આ પંપ પર છો',
    confirm: 'હજી {{wait}} છે?',
  },
  list: {
    sortLabel: 'પંપનો ક્રમ',
    nearest: 'નજીક',
    fastest: 'ઝડપી',
    total: 'કુલ {{duration}}',
    fastestExplanation: 'રસ્તો અને રાહ મળીને. રાહ ખબર ન હોય ત્યાં {{wait}} ગણી છે.',
  },
  loadFailed: {
    title: 'પંપ લોડ થઈ શક્યા નહીં',
    message: 'ઇન્ટરનેટ તપાસીને ફરી પ્રયાસ કરો.',
  },
  noStations: {
    title: 'નકશા પર હજી કોઈ પંપ નથી',
    message: 'તમે જ્યાં ગેસ ભરાવો છો તે પંપ ઉમેરો.',
  },
  noneNearby: {
    title: '{{radiusKm}} કિમીમાં કોઈ પંપ નથી',
    message: 'અહીં કોઈ પંપ જાણો છો? બીજા ડ્રાઇવરો માટે ઉમેરો.',
  },
  noneAvailable: {
    title: 'નજીકમાં કોઈ પંપ ચાલુ નથી',
    message: '{{radiusKm}} કિમીમાંના પંપ બંધ કે ગેસ વગરના લાગે છે.',
  },
  noMatch: {
    title: 'એવો કોઈ પંપ મળ્યો નહીં',
    message: 'અત્યારે {{radiusKm}} કિમીમાં તમારા ફિલ્ટર મુજબનો પંપ નથી.',
    inView: 'અહીં ફિલ્ટર મુજબનો પંપ નથી.',
    clear: 'બધા બતાવો',
  },
  noFavorites: {
    title: 'હજી કોઈ મનપસંદ પંપ નથી',
    message: 'પંપ ખોલીને દિલનું નિશાન દબાવો, એટલે તે અહીં દેખાશે.',
  },
  noResults: {
    title: 'કંઈ મળ્યું નહીં',
    message: 'જોડણી તપાસો, અથવા વિસ્તારનું નામ લખો.',
  },
  search: {
    placeholder: 'પંપ કે શહેર શોધો',
    stations: 'પંપ',
    towns: 'શહેર અને ગામ',
    townNear: '{{name}}, {{town}} પાસે',
    townsFailed: 'શહેર શોધી શકાયાં નહીં. ઇન્ટરનેટ તપાસો.',
    hint: {
      title: 'કયો પંપ કે શહેર જોઈએ છે?',
      message: 'નામ, વિસ્તાર કે કંપની ગુજરાતી, હિન્દી કે અંગ્રેજીમાં લખો.',
    },
  },
};
