// Checks the bundles that `npm run export:phone` wrote.
import path from 'node:path';

import { describeBundle, findViolations, PLATFORMS, readBundleReport } from './bundleReport';

const EXPORT_DIRECTORY = path.join(__dirname, '../dist');

for (const platform of PLATFORMS) {
  const report = readBundleReport(EXPORT_DIRECTORY, platform);
  console.log(describeBundle(report));
  for (const violation of findViolations(report)) {
    console.error(`The ${platform} bundle ${violation}.`);
    process.exitCode = 1;
  }
}
if (!process.exitCode)
  console.log('Both bundles are within the limit and hold no dev or test file.');
