const configureBabel = jest.requireActual('../babel.config.js');

function loadBabelConfig(environment: string, apiUrl?: string) {
  jest.replaceProperty(process, 'env', { ...process.env, RONDEL_API_URL: apiUrl });
  return configureBabel({ env: (name: string) => name === environment });
}

afterEach(() => jest.restoreAllMocks());

it.each([undefined, '', 'http://rondel.plant.test', 'rondel.plant.test', 'https://'])(
  'refuses a release bundle with RONDEL_API_URL=%s',
  apiUrl => {
    expect(() => loadBabelConfig('production', apiUrl)).toThrow('needs an HTTPS server address');
  },
);

it('accepts a release bundle with an HTTPS address', () => {
  expect(() => loadBabelConfig('production', 'https://rondel.plant.test')).not.toThrow();
});

it('accepts a debug bundle with no address', () => {
  expect(() => loadBabelConfig('development')).not.toThrow();
});
