import { createElement, type ReactElement, type Ref, useEffect, useImperativeHandle } from 'react';

import { SAMPLE_IMAGE } from '../../../dev/services/FakeImageService';

interface CameraViewProps {
  ref?: Ref<object>;
  onCameraReady?: () => void;
}

/** A test that denies the permission restores it afterwards. */
export const fakeCamera = { isAllowed: true };

const getPermission = async (): Promise<object> => ({ granted: fakeCamera.isAllowed });

function CameraView({ ref, ...props }: CameraViewProps): ReactElement {
  const { onCameraReady } = props;
  useImperativeHandle(ref, () => ({ takePictureAsync: async () => SAMPLE_IMAGE }));
  useEffect(() => onCameraReady?.(), [onCameraReady]);
  return createElement('CameraView', { ...props, testID: 'camera' });
}

/** The part of expo-camera that the app uses. */
export const expoCameraMock = {
  CameraView,
  useCameraPermissions: () => [{ granted: fakeCamera.isAllowed }, getPermission, getPermission],
};
