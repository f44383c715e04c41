import { computeTopicMetrics, listWeakTopics, type PhotoResult } from './topicMetrics';

function createResult(
  expectedLabel: string,
  labels: string[],
  alternativeLabels: string[] = [],
): PhotoResult {
  return { expectedLabel, labels, alternativeLabels, nudityScore: 0 };
}

describe('computeTopicMetrics', () => {
  it('takes the first alternative as the first topic when only a broad label is given', () => {
    const metrics = computeTopicMetrics([createResult('dog', ['animals'], ['dog', 'cat'])]);

    expect(metrics.topOneAccuracy).toEqual({ count: 1, total: 1 });
  });

  it('does not count the sixth topic among the first five', () => {
    const result = createResult('dog', ['cat'], ['bear', 'monkey', 'birds', 'elephant', 'dog']);

    expect(computeTopicMetrics([result]).topFiveAccuracy).toEqual({ count: 0, total: 1 });
  });

  it('measures precision only on photos with a specific label', () => {
    const metrics = computeTopicMetrics([
      createResult('dog', ['dog', 'animals']),
      createResult('dog', ['cat', 'animals']),
      createResult('dog', ['animals'], ['dog']),
    ]);

    expect(metrics.topicPrecision).toEqual({ count: 1, total: 2 });
  });

  it('counts a rejected frame as an error', () => {
    expect(computeTopicMetrics([createResult('fog', [])]).topOneAccuracy).toEqual({
      count: 0,
      total: 1,
    });
  });
});

describe('listWeakTopics', () => {
  it('lists the topics below the minimum accuracy', () => {
    const results = [createResult('cat', ['cat']), createResult('dog', ['cat'])];

    expect(listWeakTopics(results, 0.5)).toEqual([{ label: 'dog', count: 0, total: 1 }]);
  });
});
