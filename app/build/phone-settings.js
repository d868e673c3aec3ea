// What a department sets for its own phone build: in the environment, or in app/.env.local.
const { API_URL, DEPARTMENT_NAME, HELP_CONTACT, APP_LANGUAGE, APP_ID, BUILD_NUMBER, NODE_ENV } = process.env;

/** Gradle and Xcode bundle a release in production mode. So does `expo export`, but it makes no phone app. */
const isRelease = NODE_ENV === 'production' && !process.argv.includes('export');

function refuse(message) {
  // Expo would wrap a thrown error in its own words and a stack trace.
  console.error(`${message} Set it in app/.env.local; see docs/phone-build.md.`);
  process.exit(1);
}

const protocol = URL.parse(API_URL ?? '')?.protocol;
if (isRelease && protocol !== 'https:') {
  refuse(`A release build needs an https:// address in API_URL, which is ${API_URL || 'not set'}.`);
}
if (API_URL && !['http:', 'https:'].includes(protocol)) {
  refuse(`API_URL must be a web address such as https://records.example.org, not ${API_URL}.`);
}
if (BUILD_NUMBER && !/^[1-9]\d{0,8}$/.test(BUILD_NUMBER)) {
  refuse(`BUILD_NUMBER must be a whole number from 1 up, not ${BUILD_NUMBER}.`);
}

const given = {
  apiUrl: API_URL,
  departmentName: DEPARTMENT_NAME,
  helpContact: HELP_CONTACT,
  language: APP_LANGUAGE,
};

module.exports = {
  isRelease,
  appId: APP_ID || 'org.example.employeerecords',
  buildNumber: Number(BUILD_NUMBER || 1),
  /** The app lays these over its defaults, so one that is not set is left out. */
  extra: Object.fromEntries(Object.entries(given).filter(([, value]) => value)),
};
