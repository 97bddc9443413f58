import type { SessionTokens } from '@domkrat/core/auth/schemas';
import type { LocalDate } from '@domkrat/core/common/localTime';
import type { ComponentType, Ref } from 'react';
import type { WidgetAdapter } from './widgetAdapter';

export interface LocalFile {
  uri: string;
  name: string;
  mimeType: string;
  /** In bytes; null when the source does not report it. */
  size: number | null;
}

export interface TokenStorage {
  readTokens(): Promise<SessionTokens | null>;
  writeTokens(tokens: SessionTokens): Promise<void>;
  /** Keeps the device tokens, which the next sign-in sends. */
  clearTokens(): Promise<void>;
  readDeviceToken(login: string): Promise<string | undefined>;
  writeDeviceToken(login: string, deviceToken: string): Promise<void>;
}

export interface DeviceDetails {
  /** The model and system, such as `Pixel 8, Android 16`. */
  name: string;
  appVersion: string;
  platform: string;
  installationId: string;
}

export interface DatePickerProps {
  value: LocalDate;
  minDate?: LocalDate;
  maxDate?: LocalDate;
  onConfirm: (date: LocalDate) => void;
  onCancel: () => void;
}

export interface TimePickerProps {
  /** Minutes after midnight. */
  value: number;
  onConfirm: (minutes: number) => void;
  onCancel: () => void;
}

export interface BarcodeScannerViewProps {
  isActive: boolean;
  isTorchOn: boolean;
  /** Called for each camera frame that holds codes, so one code arrives many times. */
  onBarcodesDetected: (barcodes: string[]) => void;
}

export interface PhotoCamera {
  capturePhoto(): Promise<LocalFile>;
}

/** Both views fill their parent. */
export interface CameraAdapter {
  /** Resolves to false when access is denied or there is no camera. */
  requestPermission(): Promise<boolean>;
  BarcodeScannerView: ComponentType<BarcodeScannerViewProps>;
  PhotoCameraView: ComponentType<{ ref: Ref<PhotoCamera> }>;
}

/** Each picker resolves to null or an empty array when the user cancels. */
export interface PickerAdapter {
  pickPhotos(maxCount: number): Promise<LocalFile[]>;
  pickVideo(): Promise<LocalFile | null>;
  pickSpreadsheet(): Promise<LocalFile | null>;
  /** Offers every file, because messengers save attachments with arbitrary types. */
  pickDocument(): Promise<LocalFile | null>;
}

export interface FileDownload {
  url: string;
  headers: Record<string, string>;
  name: string;
  mimeType: string;
}

export interface FileAdapter {
  /** Returns a JPEG whose longer side is at most `maxSide` pixels. */
  resizePhoto(file: LocalFile, maxSide: number): Promise<LocalFile>;
  /** Prints `markup` on A4 pages. `name` includes the `.pdf` extension. */
  createPdf(markup: string, name: string): Promise<LocalFile>;
  /** Copies the file to storage that survives a restart and the system's cache cleanup. */
  persistFile(file: LocalFile): Promise<LocalFile>;
  /** Ignores a file that is missing or outside the app's directories. */
  deleteFile(file: LocalFile): Promise<void>;
  readDataUri(file: LocalFile): Promise<string>;
  appendToFormData(formData: FormData, fieldName: string, file: LocalFile): Promise<void>;
  downloadFile(download: FileDownload): Promise<LocalFile>;
  /** Opens the system share sheet, which also offers viewing and printing. Cancelling resolves. */
  shareFiles(files: LocalFile[]): Promise<void>;
  shareText(text: string): Promise<void>;
}

/** The features that only a phone has. An entry point passes them to `App`. */
export interface DeviceAdapters {
  tokenStorage: TokenStorage;
  camera: CameraAdapter;
  pickers: PickerAdapter;
  files: FileAdapter;
  widgets: WidgetAdapter;
  /** Each picker is visible while it is mounted. */
  DatePicker: ComponentType<DatePickerProps>;
  TimePicker: ComponentType<TimePickerProps>;
  getDeviceDetails: () => Promise<DeviceDetails>;
  /** Opens a `tel:`, `sms:` or web address in the system's app for it. */
  openUrl: (url: string) => Promise<void>;
  recordError: (error: Error) => void;
}
