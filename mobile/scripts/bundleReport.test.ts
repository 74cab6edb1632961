import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { findViolations, readBundleReport } from './bundleReport';

const CLEAN_REPORT = {
  platform: 'ios',
  bytecodeBytes: 4_000_000,
  assetBytes: 1_000_000,
  sources: ['/mobile/index.ts', '/contract/src/index.ts', '/node_modules/library/dev/index.js'],
};

test('a bundle of shipped files at exactly 5.0 MB passes', () => {
  expect(findViolations(CLEAN_REPORT)).toEqual([]);
});

test('a bundle one byte over 5.0 MB fails', () => {
  expect(findViolations({ ...CLEAN_REPORT, assetBytes: 1_000_001 })).toEqual([
    'exceeds the limit of 5.00 MB',
  ]);
});

test.each(['/dev/app/browserLocale.ts', '/mobile/test/trips.ts', '/mobile/src/App.test.tsx'])(
  'a bundle that holds %s fails',
  (source) => {
    expect(findViolations({ ...CLEAN_REPORT, sources: [...CLEAN_REPORT.sources, source] })).toEqual(
      [`contains the development file ${source}`],
    );
  },
);

test('a source map with another root fails', () => {
  expect(findViolations({ ...CLEAN_REPORT, sources: ['/repository/mobile/index.ts'] })).toEqual([
    'has no source named /mobile/index.ts',
  ]);
});

test('an asset that is listed twice counts once', () => {
  const exportDirectory = mkdtempSync(path.join(tmpdir(), 'thereby-export-'));
  const assets = [{ path: 'font' }, { path: 'font' }];
  const files = {
    'metadata.json': JSON.stringify({ fileMetadata: { ios: { bundle: 'index.hbc', assets } } }),
    'index.hbc': '12345',
    'index.hbc.map': JSON.stringify({ sources: [] }),
    font: '123',
  };
  for (const [name, text] of Object.entries(files))
    writeFileSync(path.join(exportDirectory, name), text);

  const report = readBundleReport(exportDirectory, 'ios');
  rmSync(exportDirectory, { recursive: true });

  expect(report).toMatchObject({ bytecodeBytes: 5, assetBytes: 3 });
});
