import { spawnSync } from 'node:child_process';
import { parseArgs } from 'node:util';

// Usage: npm run screenshots -- [FEATURE...] [--scenario PATTERN] [--variant PATTERN] [--scale N]
const {
  values: { scenario, variant, scale },
  positionals: features,
} = parseArgs({
  allowPositionals: true,
  options: {
    scenario: { type: 'string' },
    variant: { type: 'string' },
    scale: { type: 'string', default: '1' },
  },
});

const { status } = spawnSync('npx', ['playwright', 'test', '--config=e2e/screenshots.config.js'], {
  stdio: 'inherit',
  env: {
    ...process.env,
    SCREENSHOT_FILTERS: JSON.stringify({ features, scenario, variant }),
    SCREENSHOT_SCALE: scale,
  },
});
process.exitCode = status ?? 1;
