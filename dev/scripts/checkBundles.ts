// Exports the production entry for both platforms, and checks each bundle's sources and size.
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'dist/native';
const PLATFORMS = ['ios', 'android'] as const;
const MAX_BUNDLE_MB = 7;
const DEVELOPMENT_SOURCE_PATTERN = /^\/?(dev|tests)\//;

type Metadata = { fileMetadata: Record<(typeof PLATFORMS)[number], { bundle: string }> };

function readJson<T>(filePath: string): T {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

function checkBundle(platform: string, bundlePath: string): void {
  const { sources } = readJson<{ sources: string[] }>(`${bundlePath}.map`);
  if (!sources.some((source) => /^\/?src\/device\//.test(source))) {
    throw new Error(`${platform} bundle lists no source in src/device/`);
  }
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  if (developmentSources.length > 0)
    throw new Error(`${platform} bundle contains ${developmentSources.join(', ')}`);

  const sizeMb = statSync(bundlePath).size / 1e6;
  console.log(`${platform}: ${sizeMb.toFixed(2)} MB of Hermes bytecode, no file from dev/`);
  if (sizeMb > MAX_BUNDLE_MB) throw new Error(`${platform} bundle exceeds ${MAX_BUNDLE_MB} MB`);
}

execFileSync('npx', ['expo', 'export', '--source-maps', '--output-dir', OUTPUT_DIRECTORY], {
  env: { ...process.env, EXPO_OFFLINE: '1' },
  stdio: ['ignore', 'ignore', 'inherit'],
});

const { fileMetadata } = readJson<Metadata>(path.join(OUTPUT_DIRECTORY, 'metadata.json'));
for (const platform of PLATFORMS)
  checkBundle(platform, path.join(OUTPUT_DIRECTORY, fileMetadata[platform].bundle));
