import { expo } from './expo';

const platforms = ['--platform', 'ios', '--platform', 'android'];
// Hermes ships no compiler for Linux on Arm.
const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];

expo(['export', ...platforms, ...bytecode, '--output-dir', '.expo/phones']);
