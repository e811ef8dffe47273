import type {
  CameraPermission,
  QrCamera,
  QrPreviewProps,
} from '@/core/qr-scanner/qr-camera';

/** Shows no picture, and scans the text that is passed to `emitScan`. */
export class FakeQrCamera implements QrCamera {
  permission: CameraPermission = 'granted';
  private previewProps: QrPreviewProps | null = null;

  readonly Preview = (props: QrPreviewProps): null => {
    this.previewProps = props;
    return null;
  };

  async getPermission(): Promise<CameraPermission> {
    return this.permission;
  }

  async requestPermission(): Promise<CameraPermission> {
    return this.permission;
  }

  emitScan(text: string): void {
    this.previewProps?.onScan(text);
  }

  emitError(): void {
    this.previewProps?.onError();
  }
}
