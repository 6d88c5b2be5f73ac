import { runExpoCli } from './expoCli';

runExpoCli(['export', 'dev', '--platform', 'web']);
