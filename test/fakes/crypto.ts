jest.mock('expo-crypto', () => ({ __esModule: true, ...require('../node-crypto') }));
