module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    '@babel/plugin-transform-export-namespace-from',
    ['module-resolver', { alias: { '@': './src' } }],
    ['transform-inline-environment-variables', { include: ['RONDEL_API_URL'] }],
    // The worklets plugin must be last.
    'react-native-worklets/plugin',
  ],
};
