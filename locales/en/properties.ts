export default { refusals: { badTimeZone: 'Choose a time zone from the list.' } };
