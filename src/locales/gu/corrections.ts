import type { en } from '@/locales/en';

export const corrections: typeof en.corrections = {
  send: 'સૂચન મોકલો',
  sent: 'આભાર! મૉડરેટર તેને તપાસશે.',
  tooLong: 'આ બહુ લાંબું છે. ટૂંકું કરો.',
  kinds: {
    wrong_location: 'નકશા પર જગ્યા ખોટી છે',
    closed: 'કાયમ માટે બંધ થયો છે',
    new_station: 'નવો પંપ',
    other: 'નામ, સમય કે બીજી વિગત',
  },
  pin: {
    label: 'નકશા પર જગ્યા',
    hint: 'પિન પંપ પર આવે ત્યાં સુધી નકશો ખસેડો.',
    unplaced: 'નકશો મોટો કરો અને ખસેડીને પિન પંપ પર મૂકો.',
    move: 'પિન ખસેડો',
    useLocation: 'મારું લોકેશન લો',
    locating: 'લોકેશન શોધાય છે…',
    noLocation: 'તમારું લોકેશન મળ્યું નહીં. નકશો જાતે ખસેડો.',
  },
  duplicate: {
    listed: '{{name}} આ પિનથી {{distance}} દૂર છે. શું આ એ જ પંપ છે?',
    closed: 'બંધ થયેલો {{name}} આ પિનથી {{distance}} દૂર છે. શું આ એ જ પંપ છે?',
    view: 'જુઓ',
  },
  add: {
    title: 'ખૂટતો પંપ ઉમેરો',
    description: 'બધા ડ્રાઇવર માટે નકશા પર મૂકો',
    nameLabel: 'પંપનું નામ (મરજિયાત)',
    namePlaceholder: 'બોર્ડ પર લખ્યું હોય તેમ',
    reviewNotice: 'મૉડરેટર તપાસે પછી તે નકશા પર દેખાશે.',
  },
  suggest: {
    title: 'સુધારો સૂચવો',
    question: '{{name}} વિશે શું ખોટું છે?',
    note: 'નોંધ (મરજિયાત)',
    change: 'શું બદલવું જોઈએ?',
    changeMissing: 'શું બદલવું છે તે લખો.',
  },
  own: {
    title: 'મારાં સૂચનો',
    description: 'કયાં મંજૂર થયાં તે જુઓ',
    emptyTitle: 'હજી કોઈ સૂચન નથી',
    emptyMessage: 'ખૂટતો પંપ ઉમેરો, અથવા કોઈ પંપ ખોલીને “સુધારો સૂચવો” દબાવો.',
    states: { pending: 'તપાસ બાકી', approved: 'મંજૂર', rejected: 'નામંજૂર' },
  },
  flag: {
    title: 'રિપોર્ટની ફરિયાદ',
    question: 'તેમાં શું ખોટું છે?',
    send: 'ફરિયાદ મોકલો',
    sent: 'આભાર. તમારી ફરિયાદ નોંધાઈ ગઈ.',
    flagged: 'તમે આ રિપોર્ટની ફરિયાદ કરી છે',
    reasons: {
      wrong_wait: 'રાહનો સમય ખોટો',
      wrong_status: 'પંપની સ્થિતિ ખોટી',
      offensive: 'ખરાબ ભાષા',
      spam: 'જાહેરાત કે સ્પામ',
      other: 'બીજું કંઈ',
    },
  },
};
