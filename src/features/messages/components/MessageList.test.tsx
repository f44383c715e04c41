import { linkPaths } from '@samesky/contract';
import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { range } from 'es-toolkit/math';

import { enterText, pressButton } from '../../../../test/app/interactions';
import { launchTestApp } from '../../../../test/app/testDevice';
import { setUpTestBackend } from '../../../../test/backend/testBackend';
import { createTestGroup } from '../../../../test/factories/chats';
import { storeMessages } from '../../../../test/factories/storeMessages';
import { buildMessage, buildTexts } from '../../../../test/fake-socket-server/eventPayloads';
import { startFakeSocketServer } from '../../../../test/fake-socket-server/fakeSocketServer';
import { MessageBubble } from './MessageBubble';

const backend = setUpTestBackend('memory');

async function openChat(unreadTexts: string[] = []) {
  const { admin, chat, member } = await createTestGroup(backend);
  const messageIds = await storeMessages(admin, chat, unreadTexts);
  const server = await startFakeSocketServer(backend);
  const device = await launchTestApp(server, member, linkPaths.chat(chat.id));
  await server.waitForCatchUp();
  await waitFor(() => expect(screen.queryAllByLabelText('Loading').length).toBe(0));

  /** Each message's id is `id-<sequence>`. */
  function replayMessages(sequences: number[]) {
    const messages = sequences.map(sequence => buildMessage({ id: `id-${sequence}`, sequence }));
    server.replayEvent('message.new', { chatId: chat.id, messages });
  }

  return { device, messageIds, replayMessages, server };
}

/** FlashList's test set-up gives the list a height of 900 and each row a height of 100. */
function scrollList(offset: number, rowCount: number) {
  return fireEventAsync.scroll(screen.getByTestId('messageList'), {
    nativeEvent: {
      contentOffset: { x: 0, y: offset },
      contentSize: { width: 400, height: rowCount * 100 },
      layoutMeasurement: { width: 400, height: 900 },
    },
  });
}

/** A row that renders gives its bubble a new props object. */
function startTrackingRenders() {
  const getBubbleProps = () => screen.UNSAFE_getAllByType(MessageBubble).map(({ props }) => props);
  const earlierProps = new Set(getBubbleProps());
  return function getRenderedTexts() {
    return getBubbleProps()
      .filter(props => !earlierProps.has(props))
      .map(props => props.message.text)
      .sort();
  };
}

describe('in a chat of 10,000 messages', () => {
  async function openLargeChat() {
    const { replayMessages } = await openChat();
    replayMessages(range(1, 10_001));
    await screen.findByText('Message 9997');
    return { replayMessages };
  }

  it('renders no row for a keystroke', async () => {
    await openLargeChat();
    const getRenderedTexts = startTrackingRenders();

    await enterText('Message', 'a');

    expect(getRenderedTexts()).toEqual([]);
  });

  it('renders only a new message and its neighbour', async () => {
    const { replayMessages } = await openLargeChat();
    const getRenderedTexts = startTrackingRenders();

    replayMessages([10_001]);
    await screen.findByText('Message 10001');

    expect(getRenderedTexts()).toEqual(['Message 10000', 'Message 10001']);
  });
});

describe('scrolling', () => {
  it('opens at the unread divider', async () => {
    await openChat(buildTexts(40));

    expect(await screen.findByText('Unread messages')).toBeOnTheScreen();
    expect(screen.queryByText('Message 40')).not.toBeOnTheScreen();
  });

  it('jumps to the latest message', async () => {
    await openChat(buildTexts(40));

    await pressButton('Jump to latest');

    expect(await screen.findByText('Message 40')).toBeOnTheScreen();
  });

  it('counts the messages that arrive after the user has scrolled up', async () => {
    const { replayMessages } = await openChat(buildTexts(60));
    await scrollList(4100, 50);
    await scrollList(2000, 50);

    replayMessages([61, 62]);

    expect(await screen.findByLabelText('2 unread')).toBeOnTheScreen();
  });

  it('loads older messages at the top', async () => {
    await openChat(buildTexts(60));
    await screen.findByText('Message 60');

    await scrollList(0, 50);

    expect(await screen.findByText('Message 10')).toBeOnTheScreen();
  });
});

describe('read cursor', () => {
  it('moves to the newest message when the chat opens', async () => {
    const { messageIds, server } = await openChat(buildTexts(2));

    expect(await server.waitForEvent('message.read')).toMatchObject({ messageId: messageIds[1] });
  });

  it('does not move while the app is in the background', async () => {
    const { device, replayMessages, server } = await openChat();
    await act(async () => device.lifecycle.setForeground(false));
    replayMessages([1]);
    await screen.findByText('Message 1');
    replayMessages([2]);
    await screen.findByText('Message 2');

    await act(async () => device.lifecycle.setForeground(true));

    expect(await server.waitForEvent('message.read')).toMatchObject({ messageId: 'id-2' });
  });
});
