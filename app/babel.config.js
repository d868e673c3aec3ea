module.exports = (api) => {
  api.cache.forever();
  return {
    presets: ['babel-preset-expo'],
    plugins: [require.resolve('./build/inline-icons'), 'react-native-paper/babel'],
  };
};
