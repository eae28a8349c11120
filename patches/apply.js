const { execSync } = require('node:child_process');
const { existsSync } = require('node:fs');

// `npm ci -w server` runs this script too, but installs nothing that needs a patch.
if (existsSync('node_modules/react-native')) {
  execSync('patch-package --error-on-fail', { stdio: 'inherit' });
}
