import { LABEL_MAX_COUNT, type Capture } from '@samesky/contract';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { difference, union, without } from 'es-toolkit/array';
import { useState } from 'react';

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
  // The mutation's own `variables` update asynchronously, so a quick second tap would lose an edit.
  const [unsavedLabels, setUnsavedLabels] = useState<string[] | null>(null);
  const { mutate } = useMutation({
    mutationFn: (labels: string[]) => updateCapture(http, capture.id, { labels }),
    // Mutations of one scope run in order, so the last edit is the one that the server keeps.
    scope: { id: `captureLabels:${capture.id}` },
    async onSuccess(updatedCapture) {
      queryClient.setQueryData(captureKeys.capture(capture.id), updatedCapture);
      void queryClient.invalidateQueries({ queryKey: captureKeys.recent() });
      await restartQueries(queryClient, { queryKey: captureKeys.suggestions(capture.id) });
    },
  });

  function saveLabels(newLabels: string[]): void {
    setUnsavedLabels(newLabels);
    // This callback runs only for the latest edit.
    mutate(newLabels, { onSettled: () => setUnsavedLabels(null) });
  }

  const labels = unsavedLabels ?? capture.labels;
  return {
    labels,
    alternativeLabels: difference(union(capture.labels, capture.alternativeLabels), labels),
    canAddLabel: labels.length < LABEL_MAX_COUNT,
    isSaving: unsavedLabels !== null,
    appendLabel: label => saveLabels([...labels, label]),
    prependLabel: label => saveLabels([label, ...labels]),
    removeLabel: label => saveLabels(without(labels, label)),
  };
}
