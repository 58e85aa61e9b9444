export default {
  refusals: {
    smsLimit: 'This organisation has reached its limit of {{limit}} SMS a day. Try again tomorrow.',
  },
};
