// Fails if a bundle written by `npm run export:phone` contains development code.
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

const FORBIDDEN_SOURCE_PATTERN =
  /^\/(dev|test)\/|^\/(?!node_modules).*\/__tests__\/|\/node_modules\/sql\.js\//;
const APP_SOURCE = '/app/App.tsx';

function readBundleSources(platform: string): string[] {
  const bundleDirectory = join('dist', '_expo', 'static', 'js', platform);
  return readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap((fileName) => JSON.parse(readFileSync(join(bundleDirectory, fileName), 'utf8')).sources);
}

for (const platform of ['ios', 'android']) {
  const sources = readBundleSources(platform);
  // This also confirms that source paths are relative to the project, as the pattern assumes.
  if (!sources.includes(APP_SOURCE)) {
    throw new Error(`The ${platform} source map does not list ${APP_SOURCE}`);
  }

  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source));
  if (forbiddenSources.length > 0) {
    throw new Error(`The ${platform} bundle contains ${forbiddenSources.join(', ')}`);
  }
  console.log(`${platform}: ${sources.length} modules, none from dev/, test/ or sql.js`);
}
