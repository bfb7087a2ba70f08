export const car = {
  title: 'CNG near you',
  ranks: {
    first: 'Nearest',
    second: '2nd nearest',
    third: '3rd nearest',
    fourth: '4th nearest',
    fifth: '5th nearest',
  },
  status: 'Status',
  wait: 'Wait',
  distance: 'Distance',
  hours: 'Opening hours',
  unknownHours: 'Not known',
  awaitingLocation: 'Waiting for your location',
  location: {
    locating: 'Finding your location…',
    unavailable: 'Cannot find your location. Trying again every minute.',
    denied: 'When parked, open Vaaro on your phone and allow location.',
  },
  noStations: {
    loading: 'Loading pumps…',
    ready: 'No CNG pumps are listed yet.',
    failed: 'Could not load the pumps. Trying again every minute.',
  },
  navigationFailed: 'Could not open a maps app. Try again.',
};
