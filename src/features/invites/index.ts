export { InviteLinkCard } from './components/InviteLinkCard';
export { useOfferNewInviteLink } from './hooks/useRegenerateInviteLink';
export { InviteScreen } from './screens/InviteScreen';
