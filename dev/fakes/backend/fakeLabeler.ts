import { decodeImage } from '../../../backend/src/imaging/decodeImage';
import { encodeUpload, type ProcessUpload } from '../../../backend/src/imaging/encodeUpload';
import type { LabelPhoto, PhotoReading } from '../../../backend/src/labeler/photoReading';

/** Returns fixed results, which a test sets through the mutable fields. */
export interface FakeLabeler {
  reading: PhotoReading;
  nudityScore: number;
  /** While set, `labelPhoto` rejects with it. */
  failure: Error | null;
  labelPhoto: LabelPhoto;
  processUpload: ProcessUpload;
}

export function createFakeLabeler(): FakeLabeler {
  const labeler: FakeLabeler = {
    reading: { labels: ['sunset'], alternativeLabels: ['sea', 'harbour', 'beach', 'clouds'] },
    nudityScore: 0,
    failure: null,
    async labelPhoto() {
      if (labeler.failure) throw labeler.failure;
      return labeler.reading;
    },
    async processUpload(file) {
      const upload = await encodeUpload(await decodeImage(file));
      return { ...upload, nudityScore: labeler.nudityScore };
    },
  };
  return labeler;
}
