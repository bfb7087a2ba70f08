export const map = {
  nearMe: 'Near me',
  addStation: 'Add missing pump',
  showList: 'See the list',
  cluster: '{{value}} pumps here',
  chooseStation: 'Choose one to open it',
  loading: 'Loading pumps…',
  filters: {
    shortWait: 'Under 10 min',
    favorite: 'Favourites',
    openNow: 'Open now',
  },
  location: {
    title: 'Where are you?',
    locate: 'Show my location',
    locating: 'Finding your location…',
    undetermined: 'Share your location to see pumps near you.',
    denied: 'Location is blocked. Allow it to see pumps near you.',
    noFix: 'Cannot find you. Check that location is turned on.',
  },
  card: {
    fastest: 'Fastest fill near you',
    likelyFastest: 'Likely the fastest near you',
    nearest: 'Nearest pump',
    withDrive: '{{duration}} with the drive',
    directions: 'Directions to this pump',
    reportFirst: 'Be the first to report the wait when you get there.',
    atPump: 'You are at this pump',
    confirm: 'Still {{wait}}?',
  },
  list: {
    sortLabel: 'Order of pumps',
    nearest: 'Nearest',
    fastest: 'Fastest',
    total: '{{duration}} in all',
    fastestExplanation: 'Drive plus wait. An unknown wait counts as {{wait}}.',
  },
  loadFailed: {
    title: 'Could not load the pumps',
    message: 'Check your internet and try again.',
  },
  noStations: {
    title: 'No pumps on the map yet',
    message: 'Add the one you use, and help the next driver.',
  },
  noneNearby: {
    title: 'No stations within {{radiusKm}} km',
    message: 'Know a pump here? Add it for other drivers.',
  },
  noneAvailable: {
    title: 'No pump is filling nearby',
    message: 'Those within {{radiusKm}} km seem closed or out of gas.',
  },
  noMatch: {
    title: 'No pumps match',
    message: 'No pump within {{radiusKm}} km fits your filters right now.',
    inView: 'No pump here fits your filters.',
    clear: 'Show all',
  },
  noFavorites: {
    title: 'No favourites yet',
    message: 'Open a pump and tap the heart to keep it here.',
  },
  noResults: {
    title: 'Nothing found',
    message: 'Check the spelling, or try the name of the area.',
  },
  search: {
    placeholder: 'Search pump or town',
    stations: 'Pumps',
    towns: 'Towns',
    townNear: '{{name}}, near {{town}}',
    townsFailed: 'Could not search towns. Check your internet.',
    hint: {
      title: 'Find a pump or a town',
      message: 'Type a name, an area or a company in Gujarati, Hindi or English.',
    },
  },
};
