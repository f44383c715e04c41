import { randomUUID } from 'node:crypto';

import {
  LABEL_MAX_COUNT,
  type Capture,
  type Coordinates,
  type Page,
  type PageQuery,
} from '@samesky/contract';
import { subHours } from 'date-fns/subHours';
import { difference, union } from 'es-toolkit';
import { z } from 'zod';

import { AppError } from '../../appError';
import type { AppContext } from '../../context';
import type { PhotoReading } from '../../labeler/photoReading';
import { createPage, decodeCursor } from '../../pagination';
import { resolveTextLabels } from '../topics/textLabels.service';
import type { CaptureLabels, CaptureRecord, NewCapture } from './captures.repository';
import { toCapture } from './captures.responses';
import { findInviteToken } from './inviteLink';

const CAPTURE_LIFETIME_HOURS = 30 * 24;
const ALTERNATIVE_LABEL_MAX_COUNT = 12;

async function readPhoto(context: AppContext, file: Buffer): Promise<PhotoReading> {
  try {
    return await context.labelPhoto(file);
  } catch (cause) {
    if (cause instanceof AppError) throw cause;
    throw new AppError('LABELER_FAILED', 'The labeler could not read the photo', { cause });
  }
}

function listAlternatives(candidates: CaptureLabels, chosenLabels: string[]): string[] {
  const candidateLabels = union(candidates.labels, candidates.alternativeLabels);
  return difference(candidateLabels, chosenLabels).slice(0, ALTERNATIVE_LABEL_MAX_COUNT);
}

/** Stores only the labels: not the photo, its other text or its invite token. */
export async function createCapture(
  context: AppContext,
  userId: string,
  file: Buffer,
  coordinates: Coordinates | null,
): Promise<Capture> {
  const reading = await readPhoto(context, file);
  const textLabels = await resolveTextLabels(context, reading.textRows ?? []);
  const labels = union(textLabels, reading.labels).slice(0, LABEL_MAX_COUNT);
  const capture: NewCapture = {
    id: randomUUID(),
    userId,
    labels,
    alternativeLabels: listAlternatives(reading, labels),
    lat: coordinates?.lat ?? null,
    lng: coordinates?.lng ?? null,
    createdAt: context.clock.now(),
  };
  await context.repositories.captures.insertCapture(capture);
  return toCapture(capture, findInviteToken(reading.qrCodeTexts ?? [], context.config.publicUrl));
}

/** Another user's capture is refused in the same way as an unknown one. */
export async function requireOwnCapture(
  context: AppContext,
  userId: string,
  captureId: string,
): Promise<CaptureRecord> {
  const capture = await context.repositories.captures.findCapture(captureId);
  if (capture?.userId !== userId) {
    throw new AppError('CAPTURE_NOT_FOUND', `The user has no capture ${captureId}`);
  }
  return capture;
}

export async function getCapture(
  context: AppContext,
  userId: string,
  captureId: string,
): Promise<Capture> {
  return toCapture(await requireOwnCapture(context, userId, captureId));
}

export async function listRecentCaptures(
  context: AppContext,
  userId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<Capture>> {
  const captures = await context.repositories.captures.listCaptures(
    userId,
    decodeCursor(cursor, z.int()),
    limit + 1,
  );
  const { items, nextCursor } = createPage(captures, limit, capture => capture.sequence);
  return { items: items.map(capture => toCapture(capture)), nextCursor };
}

/** A removed label becomes the first alternative, so that one tap restores it. */
export async function replaceCaptureLabels(
  context: AppContext,
  userId: string,
  captureId: string,
  labels: string[],
): Promise<Capture> {
  const capture = await requireOwnCapture(context, userId, captureId);
  const alternativeLabels = listAlternatives(capture, labels);
  await context.repositories.captures.updateCaptureLabels(captureId, { labels, alternativeLabels });
  return toCapture({ ...capture, labels, alternativeLabels });
}

export async function deleteCapture(
  context: AppContext,
  userId: string,
  captureId: string,
): Promise<void> {
  await requireOwnCapture(context, userId, captureId);
  await context.repositories.captures.deleteCapture(captureId);
}

export async function purgeExpiredCaptures(context: AppContext): Promise<void> {
  const createdUntil = subHours(context.clock.now(), CAPTURE_LIFETIME_HOURS);
  await context.repositories.captures.deleteExpiredCaptures(createdUntil);
}
