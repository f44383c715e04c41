/** What the labeler reads from one photo. */
export interface PhotoReading {
  /** Catalog labels that the labeler is confident of, best first. */
  labels: string[];
  alternativeLabels: string[];
  /** The content of each QR code in the photo. */
  qrCodeTexts?: string[];
}

/** `file` is an encoded image that `assertAcceptableImage` has accepted. */
export type LabelPhoto = (file: Buffer) => Promise<PhotoReading>;
