import { readBuildSettings } from './buildSettings';

beforeEach(() => {
  Object.assign(process.env, {
    NODE_ENV: 'test',
    EXPO_PUBLIC_API_URL: 'https://api.example.com',
    EXPO_PUBLIC_CONTACT_EMAIL: 'contact@example.com',
    EXPO_PUBLIC_APP_URL: 'https://example.com/app',
  });
});

test('the settings come from the environment', () => {
  expect(readBuildSettings()).toEqual({
    apiUrl: 'https://api.example.com',
    contactEmail: 'contact@example.com',
    appUrl: 'https://example.com/app',
  });
});

test('the link to the app is optional', () => {
  process.env.EXPO_PUBLIC_APP_URL = '';

  expect(readBuildSettings().appUrl).toBeUndefined();
});

test('one error names every missing variable', () => {
  delete process.env.EXPO_PUBLIC_API_URL;
  process.env.EXPO_PUBLIC_CONTACT_EMAIL = '';

  expect(readBuildSettings).toThrow(
    'EXPO_PUBLIC_API_URL is not set; EXPO_PUBLIC_CONTACT_EMAIL is not set',
  );
});

test.each([
  ['EXPO_PUBLIC_API_URL', 'api.example.com', 'an http(s) URL'],
  ['EXPO_PUBLIC_APP_URL', 'ftp://example.com', 'an http(s) URL'],
  ['EXPO_PUBLIC_CONTACT_EMAIL', 'a@example.com,b@example.com', 'one email address'],
])('%s=%s is refused with the cause', (name, value, expectedForm) => {
  process.env[name] = value;

  expect(readBuildSettings).toThrow(`${name} must be ${expectedForm}, but is "${value}"`);
});

test('development accepts a cleartext API URL', () => {
  process.env.EXPO_PUBLIC_API_URL = 'http://localhost:3000';

  expect(readBuildSettings().apiUrl).toBe('http://localhost:3000');
});

test('a release build refuses a cleartext API URL', () => {
  Object.assign(process.env, {
    NODE_ENV: 'production',
    EXPO_PUBLIC_API_URL: 'http://localhost:3000',
  });

  expect(readBuildSettings).toThrow('EXPO_PUBLIC_API_URL must use https');
});
