import type { LocalizedNames } from '@domain/language';

import type { StationSite } from './stationSites';

type Suffix = [english: string, gujarati: string, hindi: string];

const SUFFIXES: Record<StationSite['kind'], Suffix[]> = {
  urban: [
    ['CNG', 'CNG', 'CNG'],
    ['Char Rasta CNG', 'ચાર રસ્તા CNG', 'चार रास्ता CNG'],
    ['Circle CNG', 'સર્કલ CNG', 'सर्कल CNG'],
    ['Gas Point', 'ગેસ પોઇન્ટ', 'गैस पॉइंट'],
    ['Market CNG', 'માર્કેટ CNG', 'मार्केट CNG'],
    ['Auto Gas', 'ઓટો ગેસ', 'ऑटो गैस'],
    ['Depot CNG', 'ડેપો CNG', 'डिपो CNG'],
    ['GIDC CNG', 'GIDC CNG', 'GIDC CNG'],
  ],
  highway: [
    ['Highway CNG', 'હાઇવે CNG', 'हाईवे CNG'],
    ['Bypass CNG', 'બાયપાસ CNG', 'बाईपास CNG'],
    ['Chokdi CNG', 'ચોકડી CNG', 'चौकड़ी CNG'],
    ['Road CNG', 'રોડ CNG', 'रोड CNG'],
    ['Patiya CNG', 'પાટિયા CNG', 'पाटिया CNG'],
    ['Toll Plaza CNG', 'ટોલ પ્લાઝા CNG', 'टोल प्लाज़ा CNG'],
  ],
};

/** Returns a function that names a site after its locality and never repeats a name. */
export function createNameGenerator(): (site: StationSite) => Required<LocalizedNames> {
  const siteCounts = new Map<string, number>();
  return ({ kind, locality }) => {
    const key = `${kind} ${locality.name}`;
    const siteIndex = siteCounts.get(key) ?? 0;
    siteCounts.set(key, siteIndex + 1);

    const suffixes = SUFFIXES[kind];
    const [english, gujarati, hindi] = suffixes[siteIndex % suffixes.length];
    const repeatCount = Math.floor(siteIndex / suffixes.length);
    const ordinal = repeatCount > 0 ? ` ${repeatCount + 1}` : '';
    return {
      name: `${locality.name} ${english}${ordinal}`,
      nameGu: `${locality.nameGu} ${gujarati}${ordinal}`,
      nameHi: `${locality.nameHi} ${hindi}${ordinal}`,
    };
  };
}
