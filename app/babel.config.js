module.exports = (api) => {
  const forBrowsers = api.caller((caller) => caller?.platform === 'web');
  return {
    presets: ['babel-preset-expo'],
    plugins: [
      require.resolve('./build/inline-icons'),
      'react-native-paper/babel',
      // The one piece of syntax that Expo's preset leaves in and Chrome 80 cannot read.
      ...(forBrowsers ? ['@babel/plugin-transform-logical-assignment-operators'] : []),
    ],
  };
};
