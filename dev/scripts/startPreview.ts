import { runExpoCli } from './expoCli';

runExpoCli(['start', 'dev', '--web', '--localhost', ...process.argv.slice(2)]);
