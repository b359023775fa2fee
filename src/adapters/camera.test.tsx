import { render } from '@testing-library/react-native';
import { createRef } from 'react';
import { useCameraDevice } from 'react-native-vision-camera';

import type { ViewfinderHandle } from '@/services';

import { createCamera } from './camera';

jest.mock('react-native-vision-camera', () => ({
  Camera: () => null,
  CommonResolutions: {},
  VisionCamera: { cameraPermissionStatus: 'restricted' },
  useCameraDevice: jest.fn(),
  usePhotoOutput: () => ({ capturePhotoToFile: async () => ({ filePath: '/tmp/photo.jpg' }) }),
}));

const { Viewfinder, getPermission } = createCamera();

beforeEach(() => jest.useFakeTimers());

it('treats a camera that parental controls restrict as denied', async () => {
  expect(await getPermission()).toBe('denied');
});

it("returns the photo's path as a file URI", async () => {
  const ref = createRef<ViewfinderHandle>();
  render(<Viewfinder ref={ref} isActive />);
  expect(await ref.current?.capturePhoto()).toBe('file:///tmp/photo.jpg');
});

it('reports a phone without a back camera', () => {
  const onError = jest.fn();
  render(<Viewfinder isActive onError={onError} />);
  jest.advanceTimersByTime(5000);
  expect(onError).toHaveBeenCalledTimes(1);
});

it('reports no error when the back camera is found after a moment', () => {
  const onError = jest.fn();
  const { rerender } = render(<Viewfinder isActive onError={onError} />);
  jest.mocked(useCameraDevice).mockReturnValueOnce({ id: 'back' } as never);
  rerender(<Viewfinder isActive onError={onError} />);
  jest.advanceTimersByTime(5000);
  expect(onError).not.toHaveBeenCalled();
});
