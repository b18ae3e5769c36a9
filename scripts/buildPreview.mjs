import { mkdirSync, renameSync, rmSync } from 'node:fs';

import { runExpo } from './runExpo.mjs';

const OUTPUT_DIRECTORY = 'dist/preview';

// Expo exports only to a directory inside the exported project.
runExpo(['export', 'dev', '--platform', 'web']);
rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
mkdirSync('dist', { recursive: true });
renameSync('dev/dist', OUTPUT_DIRECTORY);
