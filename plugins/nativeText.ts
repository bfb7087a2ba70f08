import { common as en } from '@/locales/en/common';
import { common as gu } from '@/locales/gu/common';
import { common as hi } from '@/locales/hi/common';
import { LANGUAGES } from '@domain/language';

/** Text that the system shows, in the phone's language: the app's name and iOS's purpose strings. */
export const NATIVE_TEXT = {
  en: {
    appName: en.appName,
    location:
      'Vaaro uses your location to show the nearest CNG pumps, to start a trip from where you are, and to check that you are at the pump when you report a wait.',
    backgroundLocation:
      'With arrival reminders on, Vaaro notices when you reach a CNG pump, even when the app is closed, and reminds you to share the wait. Your route is never tracked.',
  },
  gu: {
    appName: gu.appName,
    location:
      'નજીકના CNG પંપ બતાવવા, તમે જ્યાં છો ત્યાંથી મુસાફરી શરૂ કરવા અને રિપોર્ટ કરો ત્યારે તમે પંપ પર છો તે તપાસવા વારો તમારું લોકેશન વાપરે છે.',
    backgroundLocation:
      'રિમાઇન્ડર ચાલુ હોય તો, ઍપ બંધ હોય ત્યારે પણ, તમે CNG પંપ પર પહોંચો એટલે વારો રાહ જણાવવાનું યાદ કરાવે છે. તમારો રસ્તો ક્યારેય ટ્રૅક થતો નથી.',
  },
  hi: {
    appName: hi.appName,
    location:
      'पास के CNG पंप दिखाने, आपकी जगह से सफ़र शुरू करने और रिपोर्ट करते समय यह जाँचने के लिए कि आप पंप पर हैं, वारो आपकी लोकेशन इस्तेमाल करता है।',
    backgroundLocation:
      'रिमाइंडर चालू हो तो, ऐप बंद होने पर भी, CNG पंप पहुँचते ही वारो इंतज़ार बताने की याद दिलाता है। आपका रास्ता कभी ट्रैक नहीं होता।',
  },
};

export const NATIVE_LOCALES = Object.fromEntries(
  LANGUAGES.map((language) => {
    const { appName, location, backgroundLocation } = NATIVE_TEXT[language];
    const ios = {
      CFBundleDisplayName: appName,
      NSLocationWhenInUseUsageDescription: location,
      NSLocationAlwaysAndWhenInUseUsageDescription: backgroundLocation,
    };
    return [language, { android: { app_name: appName }, ios }];
  }),
);
