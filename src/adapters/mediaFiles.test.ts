import { mediaFiles } from './mediaFiles';

const mockImage = {
  width: 0,
  height: 0,
  saveAsync: jest.fn(async () => ({ uri: 'file:///cache/small.jpg' })),
  release: jest.fn(),
};
const mockContext = { renderAsync: async () => mockImage, resize: jest.fn(), release: jest.fn() };

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: () => mockContext },
  SaveFormat: { JPEG: 'jpeg' },
}));

function downscalePhoto(width: number, height: number) {
  Object.assign(mockImage, { width, height });
  return mediaFiles.downscalePhoto('file:///cache/photo.heic', 1600);
}

beforeEach(() => jest.clearAllMocks());

it.each([
  [4000, 3000, { width: 1600 }],
  [3000, 4000, { height: 1600 }],
])('limits the longer side of a %d x %d photo', async (width, height, expectedSize) => {
  await downscalePhoto(width, height);
  expect(mockContext.resize).toHaveBeenCalledWith(expectedSize);
});

it('does not enlarge a small photo', async () => {
  await downscalePhoto(800, 600);
  expect(mockContext.resize).not.toHaveBeenCalled();
});

it('converts a small photo to JPEG too', async () => {
  await downscalePhoto(800, 600);
  expect(mockImage.saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }));
});

it("appends a file in the form that React Native's FormData streams", async () => {
  const append = jest.fn();
  await mediaFiles.appendToForm({ append } as never, 'file', 'file:///story.m4a', 'audio/mp4');
  expect(append).toHaveBeenCalledWith('file', {
    uri: 'file:///story.m4a',
    name: 'story.m4a',
    type: 'audio/mp4',
  });
});
