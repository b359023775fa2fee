import type { ComponentType, Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { PermissionService } from './permission';

export interface ViewfinderHandle {
  /** Resolves with the URI of a temporary, full-size JPEG. */
  capturePhoto(): Promise<string>;
}

export interface ViewfinderProps {
  ref?: Ref<ViewfinderHandle>;
  /** False releases the camera. Pass false when the screen loses focus or the app is inactive. */
  isActive: boolean;
  style?: StyleProp<ViewStyle>;
  /** Called when `capturePhoto` becomes usable. */
  onReady?: () => void;
  /** Called when the camera is missing or fails. */
  onError?: (error: Error) => void;
}

export interface CameraService extends PermissionService {
  /** The back camera's preview. Mount it only while the permission is granted. */
  Viewfinder: ComponentType<ViewfinderProps>;
}
