import { getApiUrl } from './apiUrl';

jest.mock('react-native', () => ({ Platform: { OS: 'android' } }));

afterEach(() => jest.restoreAllMocks());

it('removes the trailing slash of RONDEL_API_URL', () => {
  jest.replaceProperty(process, 'env', { RONDEL_API_URL: 'https://rondel.plant.test/' });

  expect(getApiUrl()).toBe('https://rondel.plant.test');
});

it('defaults to the host of the Android emulator', () => {
  jest.replaceProperty(process, 'env', {});

  expect(getApiUrl()).toBe('http://10.0.2.2:3000');
});
