export { ConversationSkeleton } from './components/ConversationSkeleton';
export { ConversationView } from './components/ConversationView';
export { ImageViewer } from './components/ImageViewer';
export { LinkedText } from './components/LinkedText';
export { MessagingProvider } from './components/MessagingProvider';
export { useChat } from './hooks/useChat';
export { ThreadScreen } from './screens/ThreadScreen';
