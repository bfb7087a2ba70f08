import type { en } from '@/locales/en';

export const reminders: typeof en.reminders = {
  title: 'પંપ પર રિમાઇન્ડર',
  status: {
    off: 'પંપ પર પહોંચો ત્યારે રાહ જણાવવાનું યાદ કરાવીએ',
    on: 'તમારી નજીકના 20 પંપ માટે ચાલુ',
    unavailable: 'ઉપલબ્ધ નથી — સેટિંગ તપાસો',
  },
  heading: 'પંપ પર પહોંચો ત્યારે યાદ કરાવીશું',
  disclosure: 'તમે પંપ પર પહોંચ્યા તે જાણવા વારો તમારું લોકેશન વાપરે છે, ઍપ બંધ હોય કે વપરાતી ન હોય ત્યારે પણ.',
  privacy: 'તમારો રસ્તો ક્યારેય ટ્રૅક થતો નથી. તમે કયા પંપે ગયા તે આ ફોનમાં જ રહે છે.',
  frequency: 'એક પંપ માટે 2 કલાકમાં વધુમાં વધુ એક રિમાઇન્ડર.',
  permissionsTitle: 'ફોનમાં આ મંજૂરી જોઈશે',
  permissions: {
    notifications: { title: 'નોટિફિકેશન', hint: 'રિમાઇન્ડર બતાવવા' },
    location: { title: 'લોકેશન', hint: 'નજીકના પંપ શોધવા' },
    backgroundLocation: {
      title: 'હંમેશાં લોકેશન',
      hint: '“{{option}}” પસંદ કરો અને ચોક્કસ લોકેશન ચાલુ રાખો',
    },
  },
  backgroundOption: { android: 'હંમેશાં મંજૂરી આપો', ios: 'હંમેશાં' },
  permissionStatus: { granted: 'મંજૂર', undetermined: 'બાકી', denied: 'બંધ' },
  turnOn: 'રિમાઇન્ડર ચાલુ કરો',
  turnOff: 'રિમાઇન્ડર બંધ કરો',
  notification: {
    title: 'પંપ પર છો? રાહ કેટલી છે તે જણાવો.',
    body: '{{name}} · વાહન ઊભું રાખ્યા પછી જ ટૅપ કરો.',
  },
};
