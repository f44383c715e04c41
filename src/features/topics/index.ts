// Scaffold: the agreed exports of this feature. Replace each with a re-export of its implementation.

/** A labelled form control: removable chips, and the topic picker with autocomplete. */
export function TopicField(_props: {
  label: string;
  labels: string[];
  maxCount: number;
  onChange(labels: string[]): void;
  hint?: string;
  error?: string;
}): null {
  return null;
}
