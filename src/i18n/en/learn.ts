export const learn = {
  guides: {
    title: 'If something happens',
    accident: 'Emergency calls and what to do next',
    theft: 'From searching to the police report',
  },
  recordCount_one: '{{count}} record',
  recordCount_other: '{{count}} records',
  noRecords: 'Your progress and notes are kept here',
  reference: 'Good to know',
  rules: { title: 'Rules and fines', summary: 'The law, and what a ticket costs' },
  insurance: { title: 'Insurance', summary: 'Short videos, and how to apply' },
};
