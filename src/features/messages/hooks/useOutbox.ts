import { useEffect, useState } from 'react';

import { useAdapters } from '../../../platform/AdaptersContext';
import { useAccountServices } from '../../../shared/session/AccountContext';
import { startOutboxSender } from '../services/outboxSender';
import type { MessageCache } from '../store/messageCache';
import { createOutboxStorage } from '../store/outboxStorage';
import { createOutboxStore, type OutboxStore } from '../store/outboxStore';

/** Creates the account's outbox, restores it from storage, and sends it while mounted. */
export function useOutbox(cache: MessageCache): OutboxStore {
  const { crashReports, device, images } = useAdapters();
  const { accountStorage, http, socket } = useAccountServices();
  const [storage] = useState(() => createOutboxStorage(accountStorage, images));
  const [outbox] = useState(() => createOutboxStore(storage, () => device.createUuid()));

  useEffect(() => {
    const { reportError } = crashReports;
    const { reloadEntry, restoreEntries } = outbox.getState();
    const stopSender = startOutboxSender({ cache, http, images, outbox, socket, reportError });
    const unsubscribeFromStorage = storage.subscribeToExternalChanges(clientMessageId => {
      reloadEntry(clientMessageId).catch(reportError);
    });
    restoreEntries().catch(reportError);
    return () => {
      stopSender();
      unsubscribeFromStorage();
    };
  }, [cache, crashReports, http, images, outbox, socket, storage]);

  return outbox;
}
