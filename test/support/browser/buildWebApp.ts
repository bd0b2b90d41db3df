import { execSync } from 'node:child_process';
import { existsSync, globSync, statSync } from 'node:fs';
import path from 'node:path';

const ROOT_DIRECTORY = path.join(import.meta.dirname, '../../..');
export const WEB_APP_DIRECTORY = path.join(ROOT_DIRECTORY, 'apps/client/dist');
const SOURCE_PATTERNS = [
  'package-lock.json',
  'packages/core/src/**',
  'apps/client/*.*',
  'apps/client/{src,assets,public}/**',
];

function isBuildCurrent() {
  const indexPath = path.join(WEB_APP_DIRECTORY, 'index.html');
  const sourcePaths = globSync(SOURCE_PATTERNS.map((pattern) => path.join(ROOT_DIRECTORY, pattern)));
  return (
    existsSync(indexPath) &&
    sourcePaths.every((sourcePath) => statSync(sourcePath).mtimeMs < statSync(indexPath).mtimeMs)
  );
}

export default function buildWebApp() {
  if (!isBuildCurrent()) {
    execSync('npm run build', { cwd: ROOT_DIRECTORY, stdio: ['ignore', 'ignore', 'inherit'] });
  }
}
