function assertReleaseApiUrl() {
  const { RONDEL_API_URL: apiUrl } = process.env;
  if (!URL.canParse(apiUrl) || !apiUrl.startsWith('https://')) {
    throw new Error(`A release bundle needs an HTTPS server address: RONDEL_API_URL=${apiUrl}`);
  }
}

module.exports = api => {
  if (api.env('production')) {
    assertReleaseApiUrl();
  }
  return {
    presets: ['module:@react-native/babel-preset'],
    plugins: [
      '@babel/plugin-transform-export-namespace-from',
      ['module-resolver', { cwd: __dirname, alias: { '@': './src' } }],
      ['transform-inline-environment-variables', { include: ['RONDEL_API_URL'] }],
      // The worklets plugin must be last.
      'react-native-worklets/plugin',
    ],
  };
};
