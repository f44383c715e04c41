import '../../../backend/src/labeler/topics/onnxTestSetup';

import { predictTopics } from '../../../backend/src/labeler/topics/topicModel';
import { fitTopicModel, type Example } from './fitTopicModel';

/** Feature `activeIndex` is high, and all features carry a little deterministic noise. */
function createExamples(label: string, activeIndex: number, count: number): Example[] {
  return Array.from({ length: count }, (_, exampleIndex) => ({
    label,
    features: Float32Array.from(
      { length: 4 },
      (_, index) =>
        Number(index === activeIndex) + 0.1 * Math.sin((exampleIndex + 1) * (index + 1)),
    ),
  }));
}

describe('fitTopicModel', () => {
  const examples = [
    ...createExamples('pizza', 0, 40),
    ...createExamples('dog', 1, 40),
    ...createExamples('sunset', 2, 40),
    ...createExamples('cat', 3, 40),
  ];

  it('recognizes a topic that has few examples', async () => {
    const otherExamples = examples.filter(example => example.label !== 'sunset');
    const model = await fitTopicModel([...otherExamples, ...createExamples('sunset', 2, 3)]);

    const [first] = predictTopics(model, [Float32Array.of(0, 0, 1, 0)]);

    expect(first?.label).toBe('sunset');
  });

  it('ranks a topic of the same category second', async () => {
    const model = await fitTopicModel(examples);

    const predictions = predictTopics(model, [Float32Array.of(0, 1, 0, 0)]);

    expect(predictions.slice(0, 2)).toMatchObject([{ label: 'dog' }, { label: 'cat' }]);
  });

  it('produces the same model on every run', async () => {
    expect(await fitTopicModel(examples)).toEqual(await fitTopicModel(examples));
  });
});
