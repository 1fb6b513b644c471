export interface ResizeOptions {
  /** The limit on the long edge after orientation, in pixels. A smaller image keeps its size. */
  maxEdge: number;
  /** From 0 to 1. */
  quality: number;
  format: 'jpeg' | 'png';
}

export interface ResizedImage {
  /** A temporary file. */
  uri: string;
  width: number;
  height: number;
}

export interface ImageProcessor {
  resizeImage(uri: string, options: ResizeOptions): Promise<ResizedImage>;
  /** Resolves with a resized copy as base64, and leaves no file behind. */
  encodeImage(uri: string, options: ResizeOptions): Promise<string>;
}
