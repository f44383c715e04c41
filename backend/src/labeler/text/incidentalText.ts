import { findTopic } from '@samesky/contract';
import { sumBy } from 'es-toolkit';

import type { TextLine } from './recognizeLine';

/** Relative to the square root of the photo's area. */
const MIN_LETTER_SIZE = 0.02;

/** The share of the photo that text must cover to be its subject. */
const MIN_COVERAGE = 0.008;
/** One short word is often a brand or a shirt, and text along the edges a caption. */
const DOUBTFUL_TEXT_MIN_COVERAGE = 0.025;
const SHORT_TEXT_MAX_LENGTH = 9;
const EDGE_MAX_CENTRALITY = 0.5;
/** Recognized scenes are full of advertisements and signs. */
const SCENE_MIN_COVERAGE = 0.06;
/** Several words across much of a scene's width are a banner. */
const BANNER_MIN_COVERAGE = 0.025;
const BANNER_MIN_WIDTH_SHARE = 0.55;

/** Topics that the classifier also gives to posters, covers and screens. */
const PRINTED_TOPICS = ['cinema', 'computers', 'library'];

export interface ClassifiedPhoto {
  width: number;
  height: number;
  labels: string[];
}

/** From 1 at the center, where people aim, to 0 at the edges, where watermarks are. */
function getCentrality({ center }: TextLine, { width, height }: ClassifiedPhoto): number {
  const offsetX = (2 * center.x) / width - 1;
  const offsetY = (2 * center.y) / height - 1;
  return (1 - offsetX ** 2) * (1 - Math.abs(offsetY) ** 3);
}

function isSceneTopic(label: string): boolean {
  return findTopic(label)?.isBroad === false && !PRINTED_TOPICS.includes(label);
}

function isBanner(row: TextLine, photo: ClassifiedPhoto): boolean {
  return row.text.includes(' ') && row.width >= BANNER_MIN_WIDTH_SHARE * photo.width;
}

function getMinCoverage(rows: TextLine[], photo: ClassifiedPhoto): number {
  if (photo.labels.some(isSceneTopic)) {
    return rows.some(row => isBanner(row, photo)) ? BANNER_MIN_COVERAGE : SCENE_MIN_COVERAGE;
  }
  const isShortText = sumBy(rows, row => row.text.length) <= SHORT_TEXT_MAX_LENGTH;
  const isEdgeText = rows.every(row => getCentrality(row, photo) < EDGE_MAX_CENTRALITY);
  return isShortText || isEdgeText ? DOUBTFUL_TEXT_MIN_COVERAGE : MIN_COVERAGE;
}

/** `letterSize` is that of the dominant row, in pixels. */
export function isIncidentalText(
  rows: TextLine[],
  letterSize: number,
  photo: ClassifiedPhoto,
): boolean {
  const photoArea = photo.width * photo.height;
  const textArea = sumBy(rows, row => row.width * row.height * getCentrality(row, photo));
  return (
    letterSize < MIN_LETTER_SIZE * Math.sqrt(photoArea) ||
    textArea < getMinCoverage(rows, photo) * photoArea
  );
}
