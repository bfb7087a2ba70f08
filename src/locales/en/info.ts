export const info = {
  help: {
    title: 'Help',
    legend: {
      title: 'What the colours mean',
      short: 'Under 10 minutes',
      medium: '10 to 30 minutes',
      long: 'Over 30 minutes',
      unknown: 'Nobody has reported in the last hour',
      noGas: 'Drivers say there is no gas',
      warning: 'The latest report says closed or no gas',
    },
    estimates: {
      title: 'Where do the waits come from?',
      body: 'From drivers at the pump. The estimate averages the last hour of reports, and newer ones count more. “Usually” is the typical wait at this hour over the last four weeks, not a live wait.',
    },
    reporting: {
      title: 'How do I report a wait?',
      body: 'Sign in, come within 300 m of the pump and tap Report wait. You can report each pump once every 20 minutes, and send 20 reports a day.',
    },
    trips: {
      title: 'How are trip stops chosen?',
      body: 'From your cylinder size, mileage and the gas you have now, so that you reach each pump before your reserve. The route in Google Maps can differ a little.',
    },
    offline: {
      title: 'What works without internet?',
      body: 'The pumps, their last waits and your saved trips. A report is kept and sent if you are back online within 10 minutes. Planning a new trip needs internet.',
    },
    corrections: {
      title: 'A pump is missing or wrong',
      body: 'Tap Add missing pump in Settings, or Suggest correction on the pump’s page. A moderator checks it before it changes for everyone.',
    },
  },
  safety: {
    title: 'Safety',
    driving: {
      title: 'Never while driving',
      body: 'Use Vaaro only when it is safe. Stop at the side of the road, or let a passenger use it.',
    },
    pump: {
      title: 'At the pump',
      body: 'Report while you are parked in the queue. At the filling point, put the phone away, switch off the engine and step out.',
    },
    estimates: {
      title: 'Waits are estimates',
      body: 'Queues change, and a pump can close or run out of gas at any time. Nothing here is guaranteed.',
    },
    reserve: {
      title: 'Keep a reserve',
      body: 'Low pressure, a full load, AC and traffic all cut your range. Trust your gauge over the plan, and keep some petrol on long trips.',
    },
  },
  privacy: {
    title: 'Privacy',
    location: {
      title: 'Your location',
      body: 'Vaaro reads your location while it is open on your phone or car display. Our server gets the map area you are looking at, and the start and end of a trip you plan. With arrival reminders on, your phone itself watches for nearby pumps; your movements are not sent to us.',
    },
    reports: {
      title: 'Your reports',
      body: 'Others see the wait, the details and your note, but never who sent it or where you stood. The coordinates of a report are erased after 30 days. A report that is not sent yet stays on this phone.',
    },
    account: {
      title: 'Your account',
      body: 'We keep your phone number or e-mail address, passkeys, language, vehicles, saved trips, flags and suggestions. Favourites and recent searches stay on this phone.',
    },
    services: {
      title: 'Who else is involved',
      body: 'Data is stored with Google Firebase, which also sends the SMS code. The map is from Google, or Apple on an iPhone. Vaaro has no ads and no analytics.',
    },
    deletion: {
      title: 'Deleting your account',
      body: 'Delete account in Settings removes your identity, vehicles and trips. Reports and suggestions stay, without you. For a suspended account only, a scrambled form of the number or address is kept for 90 days.',
    },
  },
  credits: {
    title: 'Data credits',
    drivers: {
      title: 'Drivers of Gujarat',
      body: 'Every wait comes from a driver who took a moment to report it. Thank you.',
    },
    openStreetMap: {
      title: 'OpenStreetMap',
      body: 'Roads, and some pumps and places: © OpenStreetMap contributors, under the Open Database License.',
    },
    geoNames: {
      title: 'GeoNames',
      body: 'Town names and positions, adapted under the Creative Commons Attribution 4.0 licence.',
    },
    fonts: {
      title: 'Fonts and icons',
      body: 'Nunito, Baloo Bhai 2 and Baloo 2 under the SIL Open Font License. Material Design Icons under the Apache License 2.0.',
    },
  },
};
