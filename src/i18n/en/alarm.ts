export const alarm = {
  title: 'Alarm',
  start: 'Sound alarm',
  stop: 'Stop alarm',
  stopShort: 'Stop',
  call: 'Call 110',
  callLabel: 'Call 110 (police)',
  status: { off: 'Need help?', sounding: 'Alarm is sounding', vibrationOnly: 'Vibrating only' },
  hints: {
    off: 'One tap sounds a siren at full volume, even in silent mode or with the screen locked.',
    sounding: 'Head for other people. Calling 110 stops the siren so that you can talk.',
    vibrationOnly: 'The siren can’t play. Shout for help or call 110. Chirin keeps trying.',
  },
  headphones: 'Connected headphones take the sound. Disconnect them first.',
  openHint: 'Opens the alarm screen',
  notification: 'Alarm is sounding. Open Chirin to stop it.',
};
