// react-native-view-shot, which gives a PNG's first bytes for any mounted view.

const freshCamera = () => ({ fails: false, options: [] as object[] });

export const camera = freshCamera();
afterEach(() => Object.assign(camera, freshCamera()));

const mockViewShot = {
  async captureRef(view: { current: unknown }, options: object) {
    if (camera.fails || !view.current) throw new Error('Failed to capture view snapshot');
    camera.options.push(options);
    return Buffer.from('\x89PNG', 'latin1').toString('base64');
  },
};

jest.mock('react-native-view-shot', () => mockViewShot);
