export const backup = {
  title: 'Backup and restore',
  summary: 'Take everything to a new phone',
  intro: 'Your data lives on this phone. Keep a backup somewhere else, in case you lose it.',
  contents: 'Included, with your settings',
  routesWarning: {
    title: 'The file holds your routes',
    message:
      'Anyone who has it can see where you ride, and your bike and incident details. It isn’t encrypted, so keep it private.',
  },
  done: 'Done',
  kinds: {
    rides: 'Rides',
    tracks: 'Routes',
    bikes: 'Bikes',
    checks: 'Checks',
    quizResults: 'Quiz results',
    incidents: 'Incidents',
    photos: 'Photos',
  },
  progress: {
    writing: 'Creating your backup…',
    verifying: 'Checking the file…',
    restoring: 'Restoring…',
    hint: 'Keep Chirin open until this finishes.',
  },
  export: {
    action: 'Create backup',
    ready: 'Your backup is ready',
    readyMessage: 'Keep it somewhere other than this phone, such as a cloud drive or a computer.',
    shareAgain: 'Save or share',
    failures: {
      oversized: {
        title: 'Too much for one file',
        message: 'A backup can hold up to {{limit}}. Delete some photos, then try again.',
      },
      write: {
        title: 'Couldn’t create the backup',
        message: 'Your phone’s storage may be full. Free up some space, then try again.',
      },
      share: {
        title: 'Couldn’t share the backup',
        message: 'The share sheet didn’t open. Your data is safe; try again.',
      },
    },
  },
  restore: {
    action: 'Restore from a file',
    createdAt: 'Backup from',
    contents: 'In this file',
    itemCount: '{{itemCount}} in total',
    newCount: '{{newCount}} new',
    nothingToAdd: 'None to add',
    mergeNote: 'Restoring adds what’s missing. Records already on this phone aren’t overwritten.',
    upToDate: {
      title: 'Nothing to add',
      message: 'This phone already has every record in this backup.',
    },
    replaceSettings: 'Use the backup’s settings',
    settingsNote:
      'Reference speed {{refSpeedKmh}} km/h, weight {{weightKg}} kg, and its sound, vibration and language.',
    cap: {
      title: 'Chirin keeps up to {{maxCount}} rides',
      skipped_one: '1 ride in the file won’t be added.',
      skipped_other: '{{count}} rides in the file won’t be added.',
      evicted_one: 'The oldest ride on this phone will be deleted.',
      evicted_other: 'The {{count}} oldest rides on this phone will be deleted.',
      toggle: 'Delete older rides to make room',
      confirmTitle_one: 'Delete 1 ride?',
      confirmTitle_other: 'Delete {{count}} rides?',
      confirmMessage: 'Rides up to {{date}} make room for newer ones. This can’t be undone.',
      confirm: 'Delete and restore',
    },
    confirm: 'Restore',
    restored: 'Restore complete',
    settings: 'Settings',
    settingsRestored: 'Restored',
    pickAgain: 'Choose a file',
    unchanged: 'Nothing on this phone has changed.',
    failures: {
      foreign: {
        title: 'This isn’t a Chirin backup',
        message: 'Choose the file whose name starts with “chirin-backup”.',
      },
      newer: {
        title: 'Please update Chirin',
        message: 'A newer version made this backup. Update the app, then try again.',
      },
      truncated: {
        title: 'This file is incomplete',
        message: 'Its end is missing. Download or copy it again.',
      },
      damaged: {
        title: 'This file is damaged',
        message: 'Part of it can’t be read. Copy it again, or choose another backup.',
      },
      oversized: {
        title: 'This file is too large',
        message: 'A Chirin backup is never over {{limit}}. Choose another file.',
      },
      read: {
        title: 'Couldn’t open the file',
        message: 'If it’s in a cloud drive, download it first. Check your free space too.',
      },
      write: {
        title: 'Couldn’t restore',
        message: 'Your phone’s storage may be full. Free up some space, then try again.',
      },
      reload: {
        title: 'Restart Chirin to finish',
        message: 'Your backup is restored. It will appear when you next open the app.',
      },
      rideInProgress: {
        title: 'Finish your ride first',
        message: 'You can restore a backup once your ride is stopped and saved.',
      },
    },
  },
  storage: {
    title: 'Storage used',
    measuring: 'Measuring…',
    failed: 'Couldn’t measure the storage.',
    kinds: {
      rides: 'Rides and routes',
      photos: 'Photos',
      records: 'Bikes and other records',
      shops: 'Saved shop list',
      other: 'Settings and other data',
    },
  },
  privacy: {
    title: 'Privacy',
    summary: 'What leaves your phone',
    headline: 'Your data stays with you',
    intro:
      'Chirin has no account, no ads and no analytics. Everything that leaves your phone is listed here.',
    groups: {
      network: 'When Chirin goes online',
      rider: 'When you choose',
      system: 'Your phone’s own services',
    },
    addressNote: 'Like any website, each of these servers sees your IP address.',
    items: {
      registry: {
        title: 'Shop list',
        body: 'Chirin downloads the whole national list, about once a week. Your position and your searches aren’t sent.',
      },
      map: {
        title: 'Shop map',
        body: 'Mapbox receives requests for the area on screen, which is often where you are, with basic device details and a random ID to count map use. Chirin turns its location telemetry off.',
      },
      videos: {
        title: 'Insurance videos',
        body: 'The video server sees which video you play.',
      },
      links: {
        title: 'Web pages, maps and calls',
        body: 'Web pages open in a browser, with none of your details. Your maps app gets the place you chose, and your dialler the number.',
      },
      files: {
        title: 'Files that you share',
        body: 'Backups and GPX files hold your routes, and incident PDFs hold personal details. They go only to the app that you pick.',
      },
      phoneBackup: {
        title: 'iCloud or Google backup',
        body: 'If it’s on, your phone’s backup includes Chirin’s data, routes and photos. Android skips apps over 25 MB, so make your own backup too.',
      },
    },
  },
};
