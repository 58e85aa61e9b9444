export default {
  plan: 'Your plan',
  free: 'Free',
  monthly: '{{amount}} a month',
  inUse: 'In use',
  included: 'Free of charge',
  further: 'Each further property',
  rule: 'An invoice is issued at the start of each month, for the properties you have then. Archived ones don’t count.',
  invoices: 'Invoices',
  invoice: 'No. {{number}} · {{amount}}',
  paid: 'Paid',
  due: 'To pay',
  empty: {
    title: 'No invoices',
    message: 'There is nothing to pay. Any invoices will be listed here.',
  },
};
