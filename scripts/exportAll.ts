import path from 'node:path';
import { APP_FOLDER, runExpo } from './expo';

// With source maps, so that a test can see what went in. Hermes has no compiler for Linux on Arm.
runExpo(
  'export',
  '--platform',
  'all',
  '--source-maps',
  '--no-bytecode',
  '--output-dir',
  path.join(APP_FOLDER, '.expo/export'),
);
