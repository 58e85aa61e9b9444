export default {
  title: 'Entry code',
  rule: 'Only owners can see it, and the cleaner on the day of their job. Every view is logged.',
  hidden: 'The code is hidden',
  show: 'Show',
  hide: 'Hide',
  change: 'Change',
  add: 'Add the entry code',
  none: 'No entry code yet',
  form: {
    title: 'New entry code',
    hint: 'For several doors, write for example “Gate 1234, key box 5678”.',
    saved: 'Entry code saved',
  },
  remove: {
    action: 'Remove the code',
    title: 'Remove the entry code?',
    message: 'Cleaners will need another way in.',
  },
  log: {
    title: 'View log',
    view: 'Viewed the code',
    offlineCopy: 'Saved it on their phone for the day',
    offlineView: 'Viewed the code without signal',
    change: 'Set the code',
    removal: 'Removed the code',
  },
  refusals: {
    notToday: 'The entry code is shown only on the day of the job.',
    cancelled: 'This job was cancelled, so it has no entry code.',
  },
};
