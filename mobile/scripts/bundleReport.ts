import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

export const PLATFORMS = ['ios', 'android'] as const;
type Platform = (typeof PLATFORMS)[number];

const MAX_TOTAL_BYTES = 5_000_000;
const ENTRY_SOURCE = '/mobile/index.ts';
/** Source maps name files from the repository root. */
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|e2e|bench|backend|mobile\/test)\/|\.(test|spec)\.tsx?$/;

interface ExportMetadata {
  fileMetadata: Record<Platform, { bundle: string; assets: { path: string }[] }>;
}

export interface BundleReport {
  platform: Platform;
  bytecodeBytes: number;
  assetBytes: number;
  sources: string[];
}

function formatMegabytes(byteCount: number): string {
  return `${(byteCount / 1_000_000).toFixed(2)} MB`;
}

/** Reads the output of `expo export --source-maps`. */
export function readBundleReport(exportDirectory: string, platform: Platform): BundleReport {
  const readJson = (file: string): unknown =>
    JSON.parse(readFileSync(path.join(exportDirectory, file), 'utf8'));
  const readSize = (file: string): number => statSync(path.join(exportDirectory, file)).size;
  const { bundle, assets } = (readJson('metadata.json') as ExportMetadata).fileMetadata[platform];
  const assetFiles = [...new Set(assets.map((asset) => asset.path))];
  return {
    platform,
    bytecodeBytes: readSize(bundle),
    assetBytes: assetFiles.reduce((sum, file) => sum + readSize(file), 0),
    sources: (readJson(`${bundle}.map`) as { sources: string[] }).sources,
  };
}

export function describeBundle({
  platform,
  bytecodeBytes,
  assetBytes,
  sources,
}: BundleReport): string {
  const parts = `${formatMegabytes(bytecodeBytes)} bytecode + ${formatMegabytes(assetBytes)} assets`;
  return `${platform}: ${parts} = ${formatMegabytes(bytecodeBytes + assetBytes)}, ${sources.length} sources`;
}

export function findViolations({ bytecodeBytes, assetBytes, sources }: BundleReport): string[] {
  const violations = sources
    .filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source))
    .map((source) => `contains the development file ${source}`);
  // A source map with another root would pass the check above whatever it held.
  if (!sources.includes(ENTRY_SOURCE)) violations.push(`has no source named ${ENTRY_SOURCE}`);
  if (bytecodeBytes + assetBytes > MAX_TOTAL_BYTES)
    violations.push(`exceeds the limit of ${formatMegabytes(MAX_TOTAL_BYTES)}`);
  return violations;
}
