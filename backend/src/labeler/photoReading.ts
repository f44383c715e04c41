export interface TextRow {
  text: string;
  /** The size of its letters, where those of the dominant row have size 1. */
  relativeSize: number;
  /** The mean probability of its characters, from 0 to 1. */
  confidence: number;
  /** True for the rows that form the dominant text. */
  isTitle: boolean;
}

/** What the labeler reads from one photo. */
export interface PhotoReading {
  /** Catalog labels that the labeler is confident of, best first. */
  labels: string[];
  alternativeLabels: string[];
  /** The text of a poster, cover, headline or banner, in reading order. */
  textRows?: TextRow[];
  /** The content of each QR code in the photo. */
  qrCodeTexts?: string[];
}

/** `file` is an encoded image that `assertAcceptableImage` has accepted. */
export type LabelPhoto = (file: Buffer) => Promise<PhotoReading>;
