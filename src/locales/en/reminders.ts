export const reminders = {
  title: 'Arrival reminders',
  status: {
    off: 'Get a reminder to share the wait at a pump',
    on: 'On for the 20 pumps nearest you',
    unavailable: 'Unavailable — check settings',
  },
  heading: 'A reminder when you reach a pump',
  disclosure:
    'Vaaro uses your location to notice when you reach a pump, even when the app is closed or not in use.',
  privacy: 'Your route is never tracked, and your arrivals stay on this phone.',
  frequency: 'Each pump reminds you at most once in 2 hours.',
  permissionsTitle: 'What your phone must allow',
  permissions: {
    notifications: { title: 'Notifications', hint: 'To show the reminder' },
    location: { title: 'Location', hint: 'To pick the nearest pumps' },
    backgroundLocation: {
      title: 'Location all the time',
      hint: 'Choose “{{option}}” and keep precise location on',
    },
  },
  backgroundOption: { android: 'Allow all the time', ios: 'Always' },
  permissionStatus: { granted: 'Allowed', undetermined: 'Needed', denied: 'Blocked' },
  turnOn: 'Turn on reminders',
  turnOff: 'Turn off reminders',
  notification: {
    title: 'At the pump? Share the wait.',
    body: '{{name}} · Tap only once you have stopped.',
  },
};
