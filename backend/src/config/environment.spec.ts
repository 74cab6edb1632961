import { parseEnvironment } from './environment';

const REQUIRED_VARIABLES = { DATABASE_URL: 'postgres://localhost/thereby', TILES_DIR: 'tiles' };

it('trusts no proxy and listens on port 3000 by default', () => {
  expect(parseEnvironment(REQUIRED_VARIABLES)).toMatchObject({
    PORT: 3000,
    TRUSTED_PROXY_COUNT: 0,
  });
});

it('names every missing or empty variable', () => {
  expect(() => parseEnvironment({ TILES_DIR: '' })).toThrow(
    'DATABASE_URL is required; TILES_DIR is required',
  );
});

it.each([
  ['DATABASE_URL', 'localhost:5432'],
  ['PORT', '70000'],
  ['RATE_LIMIT_PER_MINUTE', '0'],
  ['TRUSTED_PROXY_COUNT', 'true'],
  ['REVIEW_URL_TEMPLATE', 'ftp://example.com/{name}'],
  ['REVIEW_URL_TEMPLATE', 'https://example.com/{title}'],
  ['REVIEW_URL_TEMPLATE', 'https://{name}/reviews'],
])('rejects %s=%s', (name, value) => {
  expect(() => parseEnvironment({ ...REQUIRED_VARIABLES, [name]: value })).toThrow(
    `${name} must be`,
  );
});
