function assertReleaseApiUrl(apiUrl) {
  if (!URL.canParse(apiUrl) || !apiUrl.startsWith('https://')) {
    throw new Error(`A release bundle needs an HTTPS server address: RONDEL_API_URL=${apiUrl}`);
  }
}

module.exports = api => {
  if (api.env('production')) {
    assertReleaseApiUrl(process.env.RONDEL_API_URL);
  }
  // Jest would cache an inlined value between runs.
  const inlinedVariables = api.env('test') ? [] : ['RONDEL_API_URL'];
  return {
    presets: ['module:@react-native/babel-preset'],
    plugins: [
      '@babel/plugin-transform-export-namespace-from',
      ['module-resolver', { cwd: __dirname, alias: { '@': './src' } }],
      ['transform-inline-environment-variables', { include: inlinedVariables }],
      // The worklets plugin must be last.
      'react-native-worklets/plugin',
    ],
  };
};
