const { execFileSync } = require('node:child_process');
const { randomBytes } = require('node:crypto');

/** node-pg-migrate does not load inside Jest, so a child process migrates the template. */
module.exports = function createTemplateDatabase() {
  process.env.TEST_DATABASE_NAME = `samesky_test_${randomBytes(6).toString('hex')}`;
  execFileSync(process.execPath, ['--import', 'tsx', require.resolve('./migrateTemplate.ts')], {
    stdio: 'inherit',
  });
};
