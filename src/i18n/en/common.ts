export const common = {
  appName: 'Chirin',
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  delete: 'Delete',
  edit: 'Edit',
  keep: 'Keep it',
  loading: 'Loading…',
  ok: 'OK',
  openSettings: 'Open settings',
  retry: 'Retry',
  save: 'Save',
  tabs: { ride: 'Ride', check: 'Check', shops: 'Shops', learn: 'Learn', bikes: 'My Bike' },
  writeFailed: {
    title: 'Couldn’t save',
    message: 'Your phone’s storage may be full. Free up some space, then try again.',
  },
  damagedData: {
    title: 'Some data couldn’t be read',
    message:
      'A saved item is damaged, so it isn’t shown. It has been set aside, not deleted, and everything else is safe.',
  },
  launchFailed: {
    title: 'Couldn’t open your data',
    message: 'Nothing has been deleted. Unlock your phone, check its free space, and try again.',
  },
  newerFormat: {
    title: 'Please update Chirin',
    message: 'Your data was saved by a newer version. Update the app to open it; it is untouched.',
  },
  crash: {
    title: 'Something went wrong',
    message: 'Your saved data is safe, and a ride in progress is still being recorded.',
  },
  notFound: {
    title: 'Nothing here',
    message: 'This page doesn’t exist, or what it showed has been deleted.',
    action: 'Go to Ride',
  },
  dialFailed: {
    title: 'Dial {{number}}',
    message: 'The dialler didn’t open. Dial this number yourself.',
  },
  webPageOffline: {
    title: 'Needs a connection',
    message: 'Connect to the internet to open this page.',
  },
  linkFailed: {
    title: 'Couldn’t open the link',
    message: 'No app on this phone could open {{url}}',
  },
};
