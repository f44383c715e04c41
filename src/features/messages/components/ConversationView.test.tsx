import { linkPaths, type CreateChatRequest } from '@samesky/contract';
import { fireEventAsync, screen, waitFor, within } from '@testing-library/react-native';

import {
  openMessageActions,
  sendText,
  waitUntilTextIsGone,
} from '../../../../test/app/conversationInteractions';
import {
  enterText,
  pressButton,
  pressControl,
  pressDialogButton,
} from '../../../../test/app/interactions';
import { launchTestApp } from '../../../../test/app/testDevice';
import { setUpTestBackend } from '../../../../test/backend/testBackend';
import {
  createTestChannel,
  createTestPost,
  followTestChannel,
} from '../../../../test/factories/channels';
import { createTestGroup, setTestRole } from '../../../../test/factories/chats';
import { createTestDm } from '../../../../test/factories/dmRequests';
import { uploadTestImage } from '../../../../test/factories/images';
import { storeMessages } from '../../../../test/factories/storeMessages';
import { createTestUser } from '../../../../test/factories/users';

const ADMIN_TEXT = 'Ten more minutes of this';

const backend = setUpTestBackend('memory');

/** Opens, as its member, a chat that holds one message from its admin. */
async function openChat(chatFields: Partial<CreateChatRequest> = {}) {
  const { admin, chat, member } = await createTestGroup(backend, chatFields);
  const [messageId] = await storeMessages(admin, chat, [ADMIN_TEXT]);
  const device = await launchTestApp(backend, member, linkPaths.chat(chat.id));
  await screen.findByText(ADMIN_TEXT);

  function expectNewestMessage(expectedFields: object) {
    return waitFor(async () => {
      const { body } = await member.get(`/chats/${chat.id}/messages`);
      expect(body.items[0]).toMatchObject(expectedFields);
    });
  }

  return { admin, chat, device, expectNewestMessage, member, messageId };
}

describe('composer', () => {
  it('sends trimmed text and clears the input', async () => {
    const { expectNewestMessage } = await openChat();

    await sendText('  On my way\n');

    await expectNewestMessage({ text: 'On my way' });
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
  });

  it('sends 2,000 emoji as 2,000 characters', async () => {
    const { expectNewestMessage } = await openChat();

    await sendText('🔥'.repeat(2000));

    await expectNewestMessage({ text: '🔥'.repeat(2000) });
  });

  it('says by how much a text is too long, and does not send it', async () => {
    await openChat();

    await enterText('Message', 'a'.repeat(2003));

    expect(screen.getByText('3 characters too long')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });

  it('lowers the limit to 500 characters when a photo is attached', async () => {
    await openChat();
    await enterText('Message', 'a'.repeat(501));

    await pressButton('Add a photo');

    expect(await screen.findByText('501 / 500')).toBeOnTheScreen();
  });

  it('sends a photo with its caption', async () => {
    const { expectNewestMessage } = await openChat();

    await pressButton('Add a photo');
    await sendText('From the pier', 'Add a caption');

    await expectNewestMessage({ text: 'From the pier', image: { width: 64, height: 48 } });
  });

  it('marks a failed upload, and sends it on retry', async () => {
    const { device, expectNewestMessage } = await openChat();
    jest.spyOn(device.images, 'appendImage').mockRejectedValueOnce(new Error('Read failed'));
    await pressButton('Add a photo');
    await sendText('From the pier', 'Add a caption');
    await screen.findByText('Not sent');

    await pressButton('Try again');

    await expectNewestMessage({ text: 'From the pier' });
  });

  it('restores a draft after a restart', async () => {
    const { chat, device } = await openChat();
    await enterText('Message', 'Half a thou');

    await device.restartApp(linkPaths.chat(chat.id));

    expect(await screen.findByDisplayValue('Half a thou')).toBeOnTheScreen();
  });
});

describe('permissions', () => {
  it('shows the composer when a subscriber is promoted', async () => {
    const { admin, chat, member } = await openChat({ type: 'interview' });
    await screen.findByTestId('readOnlyBar');

    await setTestRole(admin, chat, member, 'publisher');

    expect(await screen.findByLabelText('Message')).toBeOnTheScreen();
  });

  it('lets a subscriber of an interview react', async () => {
    const { expectNewestMessage } = await openChat({ type: 'interview' });

    await openMessageActions(ADMIN_TEXT);
    await pressButton('React with 🔥');

    expect(await screen.findByRole('checkbox', { name: '🔥, 1 reaction' })).toBeChecked();
    await expectNewestMessage({ reactions: [{ emoji: '🔥', count: 1, isOwn: true }] });
  });

  it('offers a subscriber of an interview neither a reply nor deletion', async () => {
    await openChat({ type: 'interview' });

    const sheet = await openMessageActions(ADMIN_TEXT);

    expect(sheet.queryByRole('button', { name: /Reply in thread|Delete/ })).not.toBeOnTheScreen();
  });

  it("lets an admin delete another member's message", async () => {
    const { admin, chat, member } = await createTestGroup(backend);
    const [messageId] = await storeMessages(member, chat, ['Buy my presets']);
    await launchTestApp(backend, admin, linkPaths.chat(chat.id));

    await openMessageActions('Buy my presets');
    await pressButton('Delete');
    await pressDialogButton('Delete');

    await waitUntilTextIsGone('Buy my presets');
    await member.get(`/messages/${messageId}`).expect(404);
  });

  it('replaces the composer in a DM that a block has ended', async () => {
    const [user, partner] = [await createTestUser(backend), await createTestUser(backend)];
    const chatId = await createTestDm(user, partner);
    await partner.put(`/blocks/${user.id}`).expect(204);

    await launchTestApp(backend, user, linkPaths.chat(chatId));

    expect(await screen.findByTestId('readOnlyBar')).toHaveTextContent(/can't message this person/);
  });
});

describe('messages', () => {
  it("removes the user's reaction when they tap it", async () => {
    const { expectNewestMessage, member, messageId } = await openChat();
    await member.put(`/messages/${messageId}/reaction`, { emoji: '🔥' }).expect(200);

    await pressControl('checkbox', '🔥, 1 reaction');

    await expectNewestMessage({ reactions: [] });
  });

  it('copies the text', async () => {
    const { device } = await openChat();

    await openMessageActions(ADMIN_TEXT);
    await pressButton('Copy text');

    expect(device.recorded.copiedTexts).toEqual([ADMIN_TEXT]);
  });

  it('reports a message', async () => {
    await openChat();

    await openMessageActions(ADMIN_TEXT);
    await pressButton('Report');
    await pressButton('Spam or scam');

    expect(await screen.findByText(/Report sent/)).toBeOnTheScreen();
  });

  it("opens the user sheet from the sender's avatar", async () => {
    await openChat();

    await pressButton('About mira');

    expect(await screen.findByRole('button', { name: 'Request a DM' })).toBeOnTheScreen();
  });

  it('opens a link', async () => {
    const { admin, chat, device } = await openChat();
    await storeMessages(admin, chat, ['Tides: https://example.com/tides']);

    await pressControl('link', 'https://example.com/tides');

    expect(device.links.openedUrls).toEqual(['https://example.com/tides']);
  });

  it("opens one of the app's own invite links inside the app", async () => {
    const { admin, chat } = await openChat();
    const { inviteToken } = await createTestChannel(admin, { privacy: 'private' });
    const inviteUrl = `${backend.context.config.publicUrl}/invite/${inviteToken}`;
    await storeMessages(admin, chat, [inviteUrl]);

    await pressControl('link', inviteUrl);

    expect(await screen.findByRole('button', { name: 'Follow channel' })).toBeOnTheScreen();
  });

  it("passes another site's invite link to the system", async () => {
    const { admin, chat, device } = await openChat();
    await storeMessages(admin, chat, ['https://example.com/invite/abc']);

    await pressControl('link', 'https://example.com/invite/abc');

    expect(device.links.openedUrls).toEqual(['https://example.com/invite/abc']);
  });

  it('opens a photo in the viewer', async () => {
    const { admin, chat } = await openChat();
    await storeMessages(admin, chat, ['Look'], { imageId: (await uploadTestImage(admin)).id });

    await fireEventAsync.press(await screen.findByLabelText('Photo'));

    expect(await screen.findByTestId('imageViewer')).toBeOnTheScreen();
  });

  it("marks only the channel's owner as the author in a discussion", async () => {
    const [owner, follower] = [await createTestUser(backend), await createTestUser(backend)];
    const channel = await createTestChannel(owner);
    const post = await createTestPost(owner, channel);
    await followTestChannel(follower, channel);
    await storeMessages(follower, { id: post.discussionChatId }, ['Is the path open?']);
    await storeMessages(owner, { id: post.discussionChatId }, ['Bring a torch']);

    await launchTestApp(backend, await createTestUser(backend), linkPaths.post(post.id));

    await screen.findByText('Is the path open?');
    const markedMessages = screen
      .getAllByTestId('message')
      .filter(message => within(message).queryByText('Author'));
    expect(markedMessages.length).toBe(1);
    expect(markedMessages[0]).toHaveTextContent(/Bring a torch/);
  });
});
