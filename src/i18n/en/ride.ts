export const ride = {
  notification: { title: 'Recording your ride', body: 'Chirin will warn you if you go too fast.' },
};
