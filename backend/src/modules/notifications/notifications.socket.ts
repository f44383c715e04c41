import { notificationReceiptSchema } from '@samesky/contract';

import type { AppContext } from '../../context';
import { handleEvent } from '../../realtime/handleEvent';

export function registerNotificationEvents(context: AppContext): void {
  context.io.on('connection', socket => {
    handleEvent(context, socket, 'notification.received', notificationReceiptSchema, receipt =>
      context.repositories.notifications.deleteNotification(
        socket.data.sessionId,
        receipt.notificationId,
      ),
    );
  });
}
