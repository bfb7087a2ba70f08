import type { en } from '@/locales/en';

export const car: typeof en.car = {
  title: 'તમારી નજીક CNG',
  ranks: {
    first: 'સૌથી નજીક',
    second: 'બીજો નજીકનો',
    third: 'ત્રીજો નજીકનો',
    fourth: 'ચોથો નજીકનો',
    fifth: 'પાંચમો નજીકનો',
  },
  status: 'સ્થિતિ',
  wait: 'રાહ',
  distance: 'અંતર',
  hours: 'ખુલવાનો સમય',
  unknownHours: 'ખબર નથી',
  awaitingLocation: 'તમારું લોકેશન હજી મળ્યું નથી',
  location: {
    locating: 'તમારું લોકેશન શોધીએ છીએ…',
    unavailable: 'તમારું લોકેશન મળતું નથી. દર મિનિટે ફરી પ્રયાસ કરીએ છીએ.',
    denied: 'વાહન ઊભું રાખીને ફોનમાં વારો ખોલો અને લોકેશનની મંજૂરી આપો.',
  },
  noStations: {
    loading: 'પંપ લોડ થાય છે…',
    ready: 'હજી કોઈ CNG પંપ યાદીમાં નથી.',
    failed: 'પંપ લોડ ન થયા. દર મિનિટે ફરી પ્રયાસ કરીએ છીએ.',
  },
  navigationFailed: 'નકશાની ઍપ ખૂલી નહીં. ફરી પ્રયાસ કરો.',
};
