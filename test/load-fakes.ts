import { readdirSync } from 'node:fs';
import path from 'node:path';

// Every file in fakes/ replaces one part of the device. They also load in plain Node, so they
// require React Native only inside a jest.mock factory.
const folder = path.join(__dirname, 'fakes');
for (const file of readdirSync(folder)) require(path.join(folder, file));
