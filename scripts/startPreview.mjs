import { runExpo } from './runExpo.mjs';

runExpo(['start', 'dev', '--web', '--localhost', ...process.argv.slice(2)]);
