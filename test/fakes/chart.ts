// Skia needs a test environment of its own, in which victory-bars.test.tsx draws the real bars.
jest.mock('@/ui/load-victory-bars', () => ({
  loadVictoryBars: async () => require('@/ui/plain-bars').PlainBars,
}));
