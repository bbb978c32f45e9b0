export const ride = {
  start: 'Start',
  light: 'Light',
  alarm: 'Alarm',
  accident: 'Accident',
  history: 'History',
  thisWeek: 'This week',
  weekDistance: '{{distance}} km',
  weekRides_one: '{{count}} ride',
  weekRides_other: '{{count}} rides',
  speedValue: '{{speed}} km/h',
  referenceSpeed: {
    label: 'Reference speed',
    decrease: 'Lower the reference speed',
    increase: 'Raise the reference speed',
  },
  access: {
    undetermined:
      'Start asks for your location, to measure speed and distance. It stays on this phone.',
    denied: {
      title: 'Location access is off',
      message: 'Chirin needs it to measure your speed. Allow location while using the app.',
    },
    approximate: {
      title: 'Precise location is off',
      message: 'An approximate location can’t measure speed. Turn on precise location for Chirin.',
    },
    disabled: {
      title: 'Location is off on this phone',
      message: 'Turn on Location in your phone’s settings, then come back.',
    },
  },
  startFailure: {
    heat: {
      title: 'Your phone is too hot',
      message: 'Let it cool down in the shade, then try again.',
    },
    tracking: {
      title: 'Recording didn’t start',
      message: 'Your phone didn’t respond. Tap Start to try again.',
    },
  },
  interruption: {
    title: 'Your ride was stopped; data saved up to {{time}}.',
    reasons: {
      background: 'The app was closed during the ride.',
      heat: 'Your phone got too hot.',
      gps: 'Your location was no longer available.',
    },
    continue: 'Continue ride',
    view: 'View ride',
    dismiss: 'Dismiss',
  },
  unsaved: {
    title: 'Your ride isn’t saved yet',
    message:
      'Your phone’s storage may be full. Free up some space, keep Chirin open, and try again.',
  },
  checkpointFailing: 'Can’t save. Storage may be full.',
  notification: { title: 'Recording your ride', body: 'Chirin will warn you if you go too fast.' },
  recording: 'Recording',
  paused: 'Paused',
  gps: { searching: 'Finding GPS', ok: 'GPS ok', weak: 'GPS weak', lost: 'GPS lost' },
  slowDown: 'Slow down',
  reference: 'Reference {{speed}}',
  speedUnknown: 'Speed unknown',
  time: 'Time',
  pause: 'Pause',
  resume: 'Resume',
  stop: 'Stop',
  stopDialog: {
    title: 'Stop this ride?',
    message: 'It will be saved to your history.',
    confirm: 'Stop and save',
    cancel: 'Keep riding',
  },
  overlay: {
    title: 'Don’t use while riding',
    message: 'Pull over somewhere safe first. “I’ve stopped” pauses your ride.',
    stopped: 'I’ve stopped',
    back: 'Back to the ride',
  },
};
