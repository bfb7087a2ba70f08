import type { en } from '@/locales/en';

export const station: typeof en.station = {
  reportWait: 'રાહ જણાવો',
  reportRange: 'પંપથી {{limit}} મીટરની અંદર રિપોર્ટ કરી શકાય.',
  addFavorite: 'મનપસંદમાં ઉમેરો',
  removeFavorite: 'મનપસંદમાંથી કાઢો',
  sharedWait: '{{summary}} (વારો પર {{time}} વાગ્યાનો રિપોર્ટ)',
  closedMessage: 'આ પંપ પર હવે CNG મળતો નથી. નકશા પર બીજો પંપ શોધો.',
  missing: {
    title: 'પંપ મળ્યો નહીં',
    message: 'લિંક ખોટી કે જૂની હોઈ શકે. નકશા પર પંપ શોધો.',
    openMap: 'નકશો ખોલો',
    failedTitle: 'આ પંપની વિગત લોડ થઈ નહીં',
  },
  estimate: {
    title: 'રાહનો અંદાજ',
    fresh: 'તાજો',
    stale: 'થોડો જૂનો',
    basis_one: '{{count}} રિપોર્ટ · {{age}}',
    basis_other: '{{count}} રિપોર્ટ · છેલ્લો {{age}}',
    noGasAge: 'છેલ્લી જાણ {{age}}',
    invitation: 'આ પંપ પર છો? બીજાને રાહ જણાવો.',
  },
  typical: {
    weekday: 'સામાન્ય રાહ, સોમ–શુક્ર',
    weekend: 'સામાન્ય રાહ, શનિ–રવિ',
    best: 'સૌથી ઓછી {{time}} આસપાસ',
    atThisHour: 'આ સમયે સામાન્ય રીતે {{wait}}',
    source: 'છેલ્લાં 4 અઠવાડિયાં પરથી',
    chart: 'કલાક પ્રમાણે સામાન્ય રાહ: {{entries}}',
  },
  reports: {
    title: 'છેલ્લા રિપોર્ટ',
    emptyTitle: 'હજી કોઈ રિપોર્ટ નથી',
    emptyMessage: 'અહીં ગેસ ભરાવો ત્યારે પહેલો રિપોર્ટ તમે કરો.',
    own: 'તમારો રિપોર્ટ',
    pressure: {
      normal: 'પ્રેશર બરાબર',
      low: 'ઓછું પ્રેશર',
    },
    pumpStatus: {
      open: 'પંપ ચાલુ',
      closed: 'પંપ બંધ',
      no_gas: 'ગેસ નથી',
    },
  },
};
