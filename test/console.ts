import { format } from 'node:util';

let logged: string[] = [];
let expected: RegExp[] = [];

/** For a test that provokes an error: it fails unless the app logs one like this. */
export function expectLogged(pattern: RegExp) {
  expected.push(pattern);
}

/** Any other warning or error fails the test that it was logged in. */
export function watchConsole() {
  console.warn = console.error = (...parts) => void logged.push(format(...parts));
  afterEach(() => {
    const unexpected = logged.filter((line) => !expected.some((pattern) => pattern.test(line)));
    const missing = expected.filter((pattern) => !logged.some((line) => pattern.test(line)));
    logged = [];
    expected = [];
    if (unexpected.length) throw new Error(`Logged to the console:\n\n${unexpected.join('\n\n')}`);
    if (missing.length) throw new Error(`Never logged: ${missing.join(', ')}`);
  });
}
