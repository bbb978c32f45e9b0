export const alarm = {
  title: 'Alarm',
  start: 'Sound alarm',
  stop: 'Stop alarm',
  stopShort: 'Stop',
  call: 'Call 110',
  callLabel: 'Call 110 (police)',
  status: { off: 'Need help?', sounding: 'Alarm sounding', vibrationOnly: 'Vibrating only' },
  hints: {
    off: 'A siren at full volume, even with your phone on silent or locked.',
    sounding: 'Head towards other people.\nCalling 110 stops the siren.',
    vibrationOnly: 'The siren can’t play. Still trying.\nShout for help or call 110.',
  },
  headphones: 'Connected headphones take the sound. Disconnect them first.',
  openHint: 'Opens the alarm screen',
  notification: 'Alarm is sounding. Open Chirin to stop it.',
};
