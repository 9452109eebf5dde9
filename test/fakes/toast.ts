jest.mock('burnt', () => ({ toast: jest.fn() }));
