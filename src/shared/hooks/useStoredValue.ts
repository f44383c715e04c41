import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

import { useAccountServices } from '../session/AccountContext';

interface StoredValue<Value> {
  /** Undefined while loading; null if nothing is stored. */
  value: Value | null | undefined;
  /** Null removes the value. */
  saveValue(value: Value | null): Promise<void>;
}

/**
 * A JSON value in the account's device storage, shared by every component that uses `key`.
 * `value` updates asynchronously, so a text input keeps its own state and saves a copy here.
 */
export function useStoredValue<Value>(key: string): StoredValue<Value> {
  const { accountStorage } = useAccountServices();
  const queryClient = useQueryClient();
  const { data: value } = useQuery<Value | null>({
    queryKey: ['storedValue', key],
    queryFn: async () => JSON.parse((await accountStorage.getItem(key)) ?? 'null'),
    staleTime: Infinity,
  });

  const saveValue = useCallback(
    (newValue: Value | null) => {
      queryClient.setQueryData(['storedValue', key], newValue);
      return newValue === null
        ? accountStorage.removeItem(key)
        : accountStorage.setItem(key, JSON.stringify(newValue));
    },
    [accountStorage, queryClient, key],
  );

  return { value, saveValue };
}
