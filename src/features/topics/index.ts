export { AddableTopicChip, RemovableTopicChip } from './components/TopicChips';
export { TopicField } from './components/TopicField';
export { TopicPicker } from './components/TopicPicker';
