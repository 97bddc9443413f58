import type { ReactNode } from 'react';
import { usePhotoUploads } from '../hooks/usePhotoUploads';

export function PhotoUploader(): ReactNode {
  usePhotoUploads();

  return null;
}
