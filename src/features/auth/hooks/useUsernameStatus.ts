import { isReservedUsername, usernameSchema } from '@samesky/contract';
import { skipToken, useQuery } from '@tanstack/react-query';

import { useDebouncedValue } from '../../../shared/hooks/useDebouncedValue';
import { useHttp } from '../../../shared/session/AccountContext';
import { fetchUsernameAvailability } from '../services/accountService';

/** `incomplete` input becomes valid by typing more. `unknown` means that the check failed. */
type UsernameStatus =
  | 'incomplete'
  | 'invalid'
  | 'reserved'
  | 'abusive'
  | 'checking'
  | 'unknown'
  | 'available'
  | 'taken';

export function useUsernameStatus(input: string): UsernameStatus {
  const http = useHttp();
  const { data: username, error } = usernameSchema.safeParse(input);
  const debouncedUsername = useDebouncedValue(username);
  const availability = useQuery({
    queryKey: ['usernameAvailability', debouncedUsername],
    queryFn: debouncedUsername
      ? () => fetchUsernameAvailability(http, debouncedUsername)
      : skipToken,
  });

  if (error)
    return error.issues.every(issue => issue.code === 'too_small') ? 'incomplete' : 'invalid';
  if (isReservedUsername(username)) return 'reserved';
  if (username !== debouncedUsername || availability.isPending) return 'checking';
  if (availability.isError) return 'unknown';
  if (availability.data.reason === 'abusive') return 'abusive';
  return availability.data.available ? 'available' : 'taken';
}
