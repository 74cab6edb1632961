import { spawnSync } from 'node:child_process';

function runExpo(args, environment) {
  return spawnSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: __dirname,
    encoding: 'utf8',
    timeout: 60_000,
    env: {
      PATH: process.env.PATH,
      EXPO_NO_DOTENV: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_OFFLINE: '1',
      ...environment,
    },
  });
}

const INTROSPECT_ARGS = ['config', '--type', 'introspect', '--json'];

describe('the generated native configuration', () => {
  let infoPlist;
  let manifest;

  beforeAll(() => {
    const { stdout } = runExpo(INTROSPECT_ARGS, { ANDROID_MAPS_API_KEY: 'example-key' });
    const { ios, android } = JSON.parse(stdout)._internal.modResults;
    infoPlist = ios.infoPlist;
    manifest = android.manifest.manifest;
  });

  test('asks Android only for the internet and the foreground location', () => {
    const permissions = manifest['uses-permission']
      .filter(({ $ }) => $['tools:node'] !== 'remove')
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''));

    expect(permissions.sort()).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'INTERNET',
    ]);
  });

  test('has only the purpose strings that expo-location requires on iOS', () => {
    expect(Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'))).toEqual([
      'NSLocationWhenInUseUsageDescription',
      'NSMotionUsageDescription',
    ]);
  });

  test.each(['mailto', 'tel'])('lets both platforms query the %s scheme', (scheme) => {
    const intents = manifest.queries.flatMap((query) => query.intent);

    expect(infoPlist.LSApplicationQueriesSchemes).toContain(scheme);
    expect(intents.map((intent) => intent.data[0].$['android:scheme'])).toContain(scheme);
  });

  test('holds the Maps key from the environment', () => {
    expect(manifest.application[0]['meta-data']).toContainEqual({
      $: { 'android:name': 'com.google.android.geo.API_KEY', 'android:value': 'example-key' },
    });
  });
});

test('generating the Android project without a Maps key fails with the cause', () => {
  expect(runExpo(INTROSPECT_ARGS)).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('ANDROID_MAPS_API_KEY is not set'),
  });
});

test.each([
  ['EXPO_PUBLIC_CONTACT_EMAIL is not set', { EXPO_PUBLIC_API_URL: 'https://api.example.com' }],
  ['EXPO_PUBLIC_API_URL must use https', { EXPO_PUBLIC_API_URL: 'http://api.example.com' }],
])('a release export fails when %s', (expectedCause, environment) => {
  expect(runExpo(['export', '--output-dir', '.expo/test-export'], environment)).toMatchObject({
    status: 1,
    stderr: expect.stringContaining(expectedCause),
  });
});
