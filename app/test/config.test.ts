function addressWith(scriptURL: string, extra = {}) {
  jest.resetModules();
  jest.doMock('expo-constants', () => ({ expoConfig: { extra } }));
  require('react-native').NativeModules.SourceCode.getConstants = () => ({ scriptURL });
  return require('../src/config').config.apiUrl;
}

const BUNDLER = 'http://192.168.1.20:8081/index.bundle?platform=android&dev=true';

test('in development, the server is the demo on the computer that serves the code', () => {
  expect(addressWith(BUNDLER)).toBe('http://192.168.1.20:4000');
  expect(addressWith('assets://index.android.bundle')).toBe('');
});

test('an address that is set comes before the demo', () => {
  expect(addressWith(BUNDLER, { apiUrl: 'https://records.example.org' })).toBe('https://records.example.org');
});
