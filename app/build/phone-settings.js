// What a department sets for its own phone build: in the environment, or in app/.env.local.
const { API_URL, APP_LANGUAGE, APP_ID, BUILD_NUMBER, CONFIGURATION = 'Debug' } = process.env;
const { DEPARTMENT_NAME, DEPARTMENT_NAME_HI, HELP_CONTACT, HELP_CONTACT_HI } = process.env;

/** Xcode names the configuration that it is building, and so does Gradle: see mark-release.js. */
const isRelease = !CONFIGURATION.includes('Debug');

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
  departmentNameHi: DEPARTMENT_NAME_HI,
  helpContact: HELP_CONTACT,
  helpContactHi: HELP_CONTACT_HI,
  language: APP_LANGUAGE,
};

module.exports = {
  isRelease,
  appId: APP_ID || 'org.example.employeerecords',
  buildNumber: Number(BUILD_NUMBER || 1),
  /** The app lays these over its defaults, so one that is not set is left out. */
  extra: Object.fromEntries(Object.entries(given).filter(([, value]) => value)),
};
