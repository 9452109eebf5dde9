// Skia needs a test environment of its own, in which victory-bars.test.tsx draws the real bars.
jest.mock('@/ui/chart/load-victory-bars', () => ({
  loadVictoryBars: async () => require('@/ui/chart/plain-bars').PlainBars,
}));
