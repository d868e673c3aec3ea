module.exports = {
  name: 'Employee Records',
  slug: 'employee-records',
  version: require('./package.json').version,
  userInterfaceStyle: 'light',
  web: { output: 'single' },
  experiments: { baseUrl: '/app' },
  extra: {
    apiUrl: process.env.API_URL,
    departmentName: process.env.DEPARTMENT_NAME,
    helpContact: process.env.HELP_CONTACT,
  },
};
