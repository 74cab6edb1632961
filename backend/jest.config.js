const ESM_ONLY_PACKAGES = [
  'delaunator',
  'geokdbush',
  'iso-3166',
  'kdbush',
  'p-limit',
  'robust-predicates',
  'tinyqueue',
  'yocto-queue',
];

module.exports = {
  testRegex: '\\.spec\\.ts$',
  transform: {
    '\\.[jt]s$': [
      '@swc/jest',
      {
        jsc: {
          parser: { syntax: 'typescript', decorators: true },
          transform: { legacyDecorator: true, decoratorMetadata: true },
          target: 'es2022',
        },
      },
    ],
  },
  transformIgnorePatterns: [`/node_modules/(?!(${ESM_ONLY_PACKAGES.join('|')})/)`],
};
