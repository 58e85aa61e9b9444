export default {
  signInSubject: 'Your Stayswept sign-in code',
  signInCode: '{{code}} is your Stayswept sign-in code. It works for {{minutes}} minutes. Never share it.',
  emailSubject: 'Confirm your e-mail address for Stayswept',
  emailCode:
    'Enter {{code}} in Stayswept to confirm this address. The code works for {{minutes}} minutes. If you didn’t ask for it, ignore this message.',
  refusals: {
    badPhone: 'That doesn’t look like a phone number. Check the digits and the country.',
    badEmail: 'That doesn’t look like an e-mail address. Check it for typing mistakes.',
    badCode: 'Enter the six digits from the message.',
    wrongCode_one: 'That code isn’t right. Check the latest message: you have {{count}} try left.',
    wrongCode_other: 'That code isn’t right. Check the latest message: you have {{count}} tries left.',
    tooManyTries: 'That code isn’t right, and that was the last try. Ask for a new code.',
    codeExpired: 'That code no longer works. Ask for a new one.',
    codeNotSent: 'We couldn’t send the code. Please try again in a minute.',
    tooManyCodes: 'You can ask for {{limit}} codes an hour. Try again in {{minutes}} min.',
    tooManyCodesFromHere:
      'This network has reached its limit of {{limit}} codes an hour. Try again in {{minutes}} min.',
  },
};
