export default {
  refusals: {
    invalid: 'Something in the form is missing or not valid. Check it and try again.',
    unreadable: 'The request couldn’t be read. Update the app and try again.',
    tooLarge: 'That is too much to send at once. The limit is {{megabytes}} MB.',
    signedOut: 'You have been signed out. Sign in again.',
    forbidden: 'You don’t have access to this.',
    notFound: 'This no longer exists.',
    failed: 'Something went wrong on our side. Please try again.',
  },
};
