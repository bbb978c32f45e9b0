export const safety = {
  title: 'Safety notice',
  headline: 'Before you ride',
  understand: 'I understand',
  continue: 'Continue',
  moreNotes: 'More safety notes',
  warnings: {
    noOperation: {
      title: 'Never use the app while riding',
      body: 'Stop somewhere safe before you touch your phone.',
    },
    headlamp: {
      title: 'The screen is not a headlamp',
      body: 'At night the law requires a real front light.',
    },
    armband: {
      title: 'Fasten an armband firmly',
      body: 'Check it before using the light or alarm, and don’t use it in rain.',
    },
  },
  groups: { riding: 'While you ride', records: 'Your ride records', online: 'Shops and videos' },
  notes: {
    referenceSpeed:
      'The reference speed is only a guide to the upper limit on the roadway. Riding below it can still be dangerous.',
    temperature: 'Use your phone within its rated temperature and humidity range.',
    overheating: 'Recording may stop by itself if your phone overheats.',
    interruptions: 'Calls, messages or other apps may interrupt recording.',
    location:
      'Location isn’t always available, so records can be wrong. Poor location data may log an overspeed that didn’t happen.',
    phoneModel: 'Ride records can differ from one phone model to another.',
    storage: 'Ride records use your phone’s storage.',
    shops: 'Shop data comes from a national registry and isn’t guaranteed to be accurate.',
    videos: 'Videos may not play on a poor connection.',
    headlamp: 'The screen light does not replace the headlamp that the law requires.',
    armband: 'If you wear your phone in an armband, fasten it firmly, and don’t use it in rain.',
  },
};
