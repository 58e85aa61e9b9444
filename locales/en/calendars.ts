export default {
  add: 'Add a calendar',
  empty: {
    title: 'No calendar yet',
    message:
      'Add this property’s Airbnb, Booking.com or Vrbo calendar, and every checkout becomes a cleaning.',
    forManagers: 'Once an owner adds this property’s booking calendars, every checkout becomes a cleaning.',
  },
  counts: {
    stays_one: '{{count}}\u00A0stay',
    stays_other: '{{count}}\u00A0stays',
    blocks_one: '{{count}}\u00A0block',
    blocks_other: '{{count}}\u00A0blocks',
    created_one: '{{count}}\u00A0cleaning created',
    created_other: '{{count}}\u00A0cleanings created',
    cancelled_one: '{{count}}\u00A0cleaning cancelled',
    cancelled_other: '{{count}}\u00A0cleanings cancelled',
  },
  month: {
    blocked: 'Blocked',
    cleaning: 'Cleaning',
    cleaningAt: 'Cleaning at {{time}}',
  },
  source: {
    synced: 'Synced {{ago}}',
    lastSynced: 'Last synced {{when}}',
    notSynced: 'Not synced yet',
    syncNow: 'Sync {{name}} now',
    actions: 'More actions for {{name}}',
    replace: 'Replace the link',
    replaceHint: 'Cleanings are kept for every stay that the new link has too.',
    connection: 'Open the connection',
    remove: 'Remove calendar',
    removeTitle: 'Remove {{name}}?',
    removeCancelsNone: 'No cleanings will be cancelled. New bookings there will no longer get a cleaning.',
    removeCancels_one: 'This cancels {{count}} future cleaning, and its cleaner is told.',
    removeCancels_other: 'This cancels {{count}} future cleanings, and their cleaners are told.',
    removed: '{{name}} removed',
    unreadable_one: '{{count}} entry has dates that can’t be read. Correct it in {{name}}.',
    unreadable_other: '{{count}} entries have dates that can’t be read. Correct them in {{name}}.',
  },
  errors: {
    gone: '{{name}} no longer knows this link. Your cleanings are kept.',
    denied:
      '{{name}} refuses this link. Copy a fresh one from its calendar settings. Your cleanings are kept.',
    busy: '{{name}} has asked us to wait, and we’ll try again when it allows. Your cleanings are kept.',
    down: '{{name}} is having trouble, and we’ll keep trying. Your cleanings are kept.',
    unreachable: '{{name}} can’t be reached, and we’ll keep trying. Your cleanings are kept.',
    timedOut:
      '{{name}} took over {{seconds}} seconds to answer, and we’ll keep trying. Your cleanings are kept.',
    privateAddress:
      'This link now leads to a private network. Replace it with a public one. Your cleanings are kept.',
    tooManyRedirects:
      'This link redirects more than {{redirects}} times. Copy a fresh one. Your cleanings are kept.',
    tooLarge:
      'This calendar has grown past {{megabytes}} MB. Use a link for this property alone. Your cleanings are kept.',
    tooManyEvents:
      'This calendar has over {{events, number}} events. Use a link for this property alone. Your cleanings are kept.',
    notCalendar:
      '{{name}} sent something that isn’t a calendar. If this goes on, copy a fresh link. Your cleanings are kept.',
    damaged: 'The calendar from {{name}} couldn’t be read, and we’ll try again. Your cleanings are kept.',
    suddenlyEmpty:
      '{{name}} suddenly shows no bookings, which is usually a fault on its side. Your cleanings are kept.',
    keyRefused: '{{name}} no longer accepts your key. Enter a new one. Your cleanings are kept.',
    listingGone:
      '{{name}} no longer has this listing. Link another, or remove this calendar. Your cleanings are kept.',
  },
  entry: {
    kinds: {
      stay: '{{name}} stay',
      block: 'Blocked on {{name}}',
      tentative: 'Request on {{name}}',
      echo: 'Closed on {{name}}',
    },
    hints: {
      stay: 'Switch this off if no guests are staying.',
      block: 'Switch this on if you or friends are staying.',
      tentative: 'It gets a cleaning once it is confirmed.',
      echo: 'These nights repeat a stay from another calendar.',
    },
    from: 'From',
    until: 'Until',
    code: 'Reservation {{code}}',
    needsCleaning: 'Needs a cleaning',
    estimated: 'Estimated',
    pet: 'With a pet',
    baby: 'With a baby',
    openCleaning: 'Open the cleaning',
  },
  questions: {
    sameGuests: {
      title: 'Same guests, or new ones?',
      message:
        'A stay on {{name}} has grown, and guests may change on {{day}}. That day has a cleaning until you say.',
      yes: 'New guests',
      no: 'Same guests',
    },
    hiddenCheckout: {
      title: 'Do guests leave on {{day}}?',
      message:
        '{{name}} shows the nights before as closed, but not whether guests are staying. That day has no cleaning yet.',
      yes: 'Add a cleaning',
      no: 'Nobody leaves',
    },
    leftEarly: {
      title: 'Does it need a cleaning now?',
      message: 'A stay on {{name}} was called off on {{day}}, after the guests were due to arrive.',
      yes: 'Add a cleaning',
      no: 'No need',
    },
    emptyCalendar: {
      title: 'Were all these stays cancelled?',
      message:
        '{{name}} has shown no bookings since {{day}}. Check there first: their cleanings are kept until you say.',
      yes: 'Keep cleanings',
      no: 'Cancel them',
    },
    cancelAll: 'Cancel all future cleanings from {{name}}?',
    settled: 'Thanks, that’s settled',
  },
  link: {
    where: 'Where is it listed?',
    other: 'Other',
    label: 'Calendar link',
    hint: 'It is stored encrypted, and your team never sees it.',
    submit: 'Add calendar',
    software: 'Connect management software',
    softwareHint: 'Hostaway, Beds24 or Smoobu',
    connected: '{{name}} is connected',
    fromNowOn: 'We check it every 30 minutes, and cleanings follow its bookings.',
    another: 'Add another calendar',
    steps: {
      airbnb: {
        first: 'In Airbnb, open Calendar and choose the listing.',
        second: 'Go to Availability, then Connect calendars, then Connect to another website.',
        third: 'Copy the Airbnb calendar link and paste it below.',
      },
      booking: {
        first: 'In the Booking.com extranet, open Rates & Availability.',
        second: 'Choose Sync calendars, then Add calendar connection, then Skip to export.',
        third: 'Copy the link and paste it below.',
      },
      vrbo: {
        first: 'In Vrbo, choose the property and open Calendar.',
        second: 'Choose Import & export, then Export calendar.',
        third: 'Copy the link and paste it below.',
      },
      other: {
        first: 'Open the calendar settings of your booking site or software.',
        second: 'Look for Export, Sync or iCal.',
        third: 'Copy the link, which often ends in .ics, and paste it below.',
      },
    },
  },
  refusals: {
    notALink: 'Paste the whole link. It starts with https:// or webcal://.',
    listingPage:
      'That is a page of your listing, not its calendar. Copy the export link from the calendar’s settings.',
    alreadyAdded: 'This calendar has already been added to {{property}}.',
    tooManyCalendars: 'A property can have up to {{limit}} calendars. Remove one first.',
    hasNoLink: 'This calendar comes from management software, and has no link to replace.',
    alreadySettled: 'This question has already been settled.',
    syncedTooOften: 'You can sync up to {{limit}} times a minute. Try again in a moment.',
    gone: 'Nothing was found at this link. Check that you copied all of it.',
    denied: 'The site refuses this link. Copy a fresh export link from the calendar’s settings.',
    busy: 'The site is getting too many requests. Try again in a few minutes.',
    down: 'The site is having trouble. Try again in a few minutes.',
    unreachable: 'This link can’t be reached. Check it for typing mistakes, and try again.',
    timedOut: 'The site took over {{seconds}} seconds to answer. Try again in a few minutes.',
    privateAddress: 'This link leads to a private network. Use one that works from anywhere on the internet.',
    tooManyRedirects:
      'This link redirects more than {{redirects}} times. Copy the export link from the calendar’s settings.',
    tooLarge: 'This calendar is over the limit of {{megabytes}} MB. Use a link for this property alone.',
    tooManyEvents:
      'This calendar is over the limit of {{events, number}} events. Use a link for this property alone.',
    notCalendar:
      'This link leads to a web page, not a calendar. Copy the export link from the calendar’s settings.',
    damaged: 'This calendar arrived incomplete or can’t be read. Try again, or copy a fresh link.',
  },
};
