export type CaptureResult =
  { status: 'captured'; uri: string } | { status: 'cancelled' } | { status: 'denied' };

export interface Camera {
  takePhoto(): Promise<CaptureResult>;
  /** Opens the photo library. Resolves with no URIs when the user cancels. */
  pickPhotos(maxCount: number): Promise<string[]>;
  /** The photos chosen while Android had terminated the app. It answers once. */
  getPendingPhotos(): Promise<string[]>;
}
