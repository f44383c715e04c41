import {
  getCoordinates,
  labelSchema,
  locationTextFields,
  type Chat,
  type CreateChatRequest,
  type UpdateChatRequest,
} from '@samesky/contract';
import { pick, pickBy } from 'es-toolkit/object';
import { isEqual } from 'es-toolkit/predicate';
import { upperFirst } from 'es-toolkit/string';

/** The parameters can come from a link, so an invalid one is ignored. */
export function getPrefilledValues(params: {
  topic?: string;
  lat?: string;
  lng?: string;
}): CreateChatRequest {
  const label = labelSchema.safeParse(params.topic).data;
  const coordinates = getCoordinates({
    lat: locationTextFields.lat.safeParse(params.lat).data,
    lng: locationTextFields.lng.safeParse(params.lng).data,
  });
  return {
    name: upperFirst(label ?? ''),
    topicLabels: label ? [label] : [],
    privacy: 'public',
    type: 'regular',
    lat: coordinates?.lat ?? null,
    lng: coordinates?.lng ?? null,
  };
}

export function getChatValues(chat: Chat): CreateChatRequest {
  return pick(chat, ['name', 'topicLabels', 'privacy', 'type', 'lat', 'lng']);
}

/** Omits the untouched fields, so that saving does not undo another admin's change to them. */
export function getChangedValues(
  initialValues: CreateChatRequest,
  values: CreateChatRequest,
): UpdateChatRequest {
  const changes = pickBy(values, (value, key) => !isEqual(value, initialValues[key]));
  const hasMoved = 'lat' in changes || 'lng' in changes;
  return hasMoved ? { ...changes, lat: values.lat, lng: values.lng } : changes;
}
