export const onboarding = {
  step: 'Step {{number}} of {{total}}',
  language: {
    title: 'Know the CNG queue before you go',
    message: 'Choose your language',
  },
  safety: {
    title: 'Stop first, then tap',
    useWhenSafe: 'Use Vaaro only when it is safe, never while driving.',
    followPumpRules: 'Put the phone away at the filling point.',
    estimates: 'Waits come from other drivers. Queues change, and estimates are not guaranteed.',
    accept: 'I understand',
  },
  location: {
    title: 'Find pumps near you',
    nearby: 'Your location sorts the pumps by distance.',
    reports: 'It confirms that you are at the pump when you report a wait.',
    noTracking: 'Vaaro never tracks you in the background.',
  },
};
