export { BanList } from './components/BanList';
export { openReportSheet, ReportSheetHost } from './components/ReportSheet';
export { useBlockActions } from './hooks/useBlocks';
export { BlockedUsersScreen } from './screens/BlockedUsersScreen';
export { CommunityRulesScreen } from './screens/CommunityRulesScreen';
export { PrivacyScreen } from './screens/PrivacyScreen';
