import { type ComponentType, createElement } from 'react';

import type { CameraService } from '@/services/camera/CameraService';
import type { CameraViewProps } from '@/services/camera/CameraViewProps';

import type { ExifFields } from '../sample-data/photos/embedExif';
import { SAMPLE_SCENES } from '../sample-data/photos/sampleScenes';
import type { FileStorageStandIn } from './fileStorageStandIn';
import { createPermissionStandIn, type PermissionStandIn } from './permissionStandIn';
import { writeSourceFile } from './photoPickerStandIn';
import { type SimulatedCamera, StandInCameraView } from './StandInCameraView';

const PHONE_EXIF: ExifFields = {
  model: 'Sample phone',
  focalMm: 6.86,
  aperture: 1.78,
  exposureSeconds: 1 / 640,
  iso: [50],
};

export interface CameraStandIn extends CameraService, SimulatedCamera {
  permission: PermissionStandIn;
  isRunning: boolean;
  canTakePicture: boolean;
  CameraView: ComponentType<CameraViewProps>;
}

export function createCameraStandIn(files: FileStorageStandIn): CameraStandIn {
  const permission = createPermissionStandIn();
  const standIn: CameraStandIn = {
    permission,
    getPermission: permission.getPermission,
    requestPermission: permission.requestPermission,
    scene: SAMPLE_SCENES.fog,
    isAvailable: true,
    isRunning: false,
    canTakePicture: true,
    CameraView: (props) => createElement(StandInCameraView, { ...props, camera: standIn }),
    startSession() {
      standIn.isRunning = true;
      return () => {
        standIn.isRunning = false;
      };
    },
    async takePicture() {
      if (!standIn.canTakePicture) throw new Error('image capture failed');
      const { uri } = await writeSourceFile(files, {
        fileName: 'capture.jpg',
        scene: standIn.scene,
        exif: PHONE_EXIF,
      });
      return uri;
    },
  };
  return standIn;
}
