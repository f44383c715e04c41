export { useChatEvents } from './hooks/useChatEvents';
export { useJoinChat } from './hooks/useChatMutations';
export { useUnreadTotal } from './hooks/useUnreadTotal';
export { ChatEditorScreen } from './screens/ChatEditorScreen';
export { ChatScreen } from './screens/ChatScreen';
export { ChatSettingsScreen } from './screens/ChatSettingsScreen';
export { ChatsScreen } from './screens/ChatsScreen';
export { MembersScreen } from './screens/MembersScreen';
