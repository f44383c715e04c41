import { selectLabels } from './selectLabels';
import type { TopicPrediction } from './topicModel';

const IMPROBABLE_LABELS = ['chess', 'fog', 'bus', 'tea', 'golf', 'museum'];

function createPredictions(probabilities: Record<string, number>): TopicPrediction[] {
  return [
    ...Object.entries(probabilities).map(([label, probability]) => ({ label, probability })),
    ...IMPROBABLE_LABELS.map(label => ({ label, probability: 0 })),
  ];
}

describe('selectLabels', () => {
  it('lists a confident topic before its broad label', () => {
    const { labels } = selectLabels(createPredictions({ pizza: 0.9, pie: 0.1 }));

    expect(labels).toEqual(['pizza', 'food']);
  });

  it('omits a broad label that is no shared interest when the topic is confident', () => {
    const { labels } = selectLabels(createPredictions({ sunset: 0.9, clouds: 0.1 }));

    expect(labels).toEqual(['sunset']);
  });

  it('adds a second topic that is also probable', () => {
    const { labels } = selectLabels(createPredictions({ beach: 0.62, sea: 0.38 }));

    expect(labels).toEqual(['beach', 'sea', 'nature']);
  });

  it('gives only the broad label when the topic is uncertain', () => {
    const { labels } = selectLabels(createPredictions({ soup: 0.35, curry: 0.35, salad: 0.3 }));

    expect(labels).toEqual(['food']);
  });

  it('gives no label when the category is uncertain too', () => {
    const { labels } = selectLabels(createPredictions({ soup: 0.35, dog: 0.35, lake: 0.3 }));

    expect(labels).toEqual([]);
  });

  it('offers the topics after the labels as alternatives', () => {
    const { alternativeLabels } = selectLabels(createPredictions({ pizza: 0.9, pie: 0.1 }));

    expect(alternativeLabels).toEqual(['pie', 'chess', 'fog', 'bus', 'tea']);
  });

  it('offers an uncertain first topic as the first alternative', () => {
    const predictions = createPredictions({ soup: 0.35, dog: 0.35, lake: 0.3 });

    expect(selectLabels(predictions).alternativeLabels[0]).toBe('soup');
  });
});
