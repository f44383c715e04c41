import { LABEL_MAX_COUNT, type Capture } from '@samesky/contract';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { difference, union, without } from 'es-toolkit/array';

import { restartQueries } from '../../../shared/api/liveQueries';
import { useHttp } from '../../../shared/session/AccountContext';
import { updateCapture } from '../services/captureService';
import { captureKeys } from './captureKeys';

export interface LabelEditor {
  labels: string[];
  alternativeLabels: string[];
  canAddLabel: boolean;
  /** True until the suggestions reflect `labels`. */
  isSaving: boolean;
  appendLabel(label: string): void;
  /** Makes `label` the top label, which names the screen and a new chat. */
  prependLabel(label: string): void;
  removeLabel(label: string): void;
}

/** Shows an edit at once. If saving fails, the stored labels return. */
export function useLabelEditor(capture: Capture): LabelEditor {
  const http = useHttp();
  const queryClient = useQueryClient();
  const { variables, isPending, mutate } = useMutation({
    mutationFn: (labels: string[]) => updateCapture(http, capture.id, { labels }),
    // Mutations of one scope run in order, so the last edit is the one that the server keeps.
    scope: { id: `captureLabels:${capture.id}` },
    async onSuccess(updatedCapture) {
      queryClient.setQueryData(captureKeys.capture(capture.id), updatedCapture);
      void queryClient.invalidateQueries({ queryKey: captureKeys.recent() });
      await restartQueries(queryClient, { queryKey: captureKeys.suggestions(capture.id) });
    },
  });

  const labels = isPending ? variables : capture.labels;
  return {
    labels,
    alternativeLabels: difference(union(capture.labels, capture.alternativeLabels), labels),
    canAddLabel: labels.length < LABEL_MAX_COUNT,
    isSaving: isPending,
    appendLabel: label => mutate([...labels, label]),
    prependLabel: label => mutate([label, ...labels]),
    removeLabel: label => mutate(without(labels, label)),
  };
}
