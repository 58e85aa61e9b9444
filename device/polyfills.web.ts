// Browsers have all of Intl. They need only Expo's runtime, which must be in place before the first `import()`.
import 'expo';
