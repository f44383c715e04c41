import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { enterText, pressButton, pressDialogButton } from '../../../../test/app/interactions';
import { launchTestApp } from '../../../../test/app/testDevice';
import { setUpTestBackend } from '../../../../test/backend/testBackend';
import { createTestCapture } from '../../../../test/factories/captures';
import { createTestChat } from '../../../../test/factories/chats';
import { createTestUser, type TestUser } from '../../../../test/factories/users';

const LISBON = { lat: 38.71, lng: -9.14 };
const TOPIC_INPUT_LABEL = 'Search or type any topic';

const backend = setUpTestBackend();
let user: TestUser;
let creator: TestUser;

beforeEach(async () => {
  user = await createTestUser(backend);
  creator = await createTestUser(backend);
});

async function openSuggestions() {
  const capture = await createTestCapture(user, LISBON);
  const device = await launchTestApp(backend, user, `/captures/${capture.id}`);
  return { capture, device };
}

async function typeTopic(text: string) {
  await pressButton('Type a topic');
  await enterText(TOPIC_INPUT_LABEL, text);
}

describe('results', () => {
  it('shows the photo that was just taken', async () => {
    await launchTestApp(backend, user);

    await pressButton('Take photo');

    expect(await screen.findByTestId('capturePhoto')).toBeOnTheScreen();
  });

  it('shows the empty state above nearby chats when no label matches', async () => {
    await createTestChat(creator, { name: 'Old Town', topicLabels: ['city'], ...LISBON });

    await openSuggestions();

    expect(await screen.findByText('No chats yet — start one')).toBeOnTheScreen();
    expect(screen.getByText('Also near you')).toBeOnTheScreen();
  });

  it('says that a blank photo has no topic, and still lists nearby chats', async () => {
    backend.labeler.reading = { labels: [], alternativeLabels: [] };
    await createTestChat(creator, { name: 'Old Town', ...LISBON });

    await openSuggestions();

    expect(await screen.findByText('No topic found')).toBeOnTheScreen();
    expect(await screen.findByText('Old Town')).toBeOnTheScreen();
  });

  it('offers Open for a chat after joining it', async () => {
    await createTestChat(creator, { name: 'Harbour sunsets' });
    await openSuggestions();

    await pressButton('Join Harbour sunsets');
    await screen.findByLabelText('Message');
    await pressButton('Back');

    expect(await screen.findByRole('button', { name: 'Open Harbour sunsets' })).toBeOnTheScreen();
  });

  it("creates the first chat, with the capture's topic and location, in two taps", async () => {
    await openSuggestions();

    await pressButton('Create chat for this topic');
    await pressButton('Create chat');

    await screen.findByLabelText('Message');
    const { body } = await user.get('/chats');
    expect(body.items).toMatchObject([{ topicLabels: ['sunset'], ...LISBON }]);
  });
});

describe('corrections', () => {
  it('updates the results when an alternative is added', async () => {
    await createTestChat(creator, { name: 'Cold water swimmers', topicLabels: ['sea'] });
    await openSuggestions();

    await pressButton('Add sea');

    expect(await screen.findByText('Cold water swimmers')).toBeOnTheScreen();
  });

  it('updates the results when a label is removed', async () => {
    await createTestChat(creator, { name: 'Harbour sunsets' });
    await openSuggestions();
    await screen.findByText('Harbour sunsets');

    await pressButton('Remove sunset');

    expect(await screen.findByText('No chats yet — start one')).toBeOnTheScreen();
  });

  it('stores every edit of a quick series', async () => {
    const { capture } = await openSuggestions();

    await pressButton('Add sea');
    await pressButton('Add harbour');
    await pressButton('Remove sunset');

    await waitFor(async () => {
      const { body } = await user.get(`/captures/${capture.id}`);
      expect(body.labels).toEqual(['sea', 'harbour']);
    });
  });

  it('restores a label whose removal could not be saved', async () => {
    const { device } = await openSuggestions();
    await screen.findByText('No chats yet — start one');
    await device.setOnline(false);

    await pressButton('Remove sunset');

    await screen.findAllByText(/^No connection/);
    expect(await screen.findByRole('button', { name: 'Remove sunset' })).toBeOnTheScreen();
  });

  it('offers no further label once the capture has five', async () => {
    backend.labeler.reading.labels = ['sunset', 'dog', 'cat', 'pizza'];
    await openSuggestions();

    await pressButton('Add sea');

    await screen.findByText('Remove a topic to add another.');
    expect(screen.queryByRole('button', { name: /^(Add|Type) / })).toBeNull();
  });
});

describe('topic picker', () => {
  it('makes a typed synonym the top label, in its catalog spelling', async () => {
    await openSuggestions();
    await typeTopic(' #Soccer ');

    await fireEventAsync(screen.getByLabelText(TOPIC_INPUT_LABEL), 'submitEditing');

    expect(await screen.findByRole('heading', { name: 'Football match' })).toBeOnTheScreen();
  });

  it('completes the label of a public chat', async () => {
    await createTestChat(creator, { name: 'Derby night', topicLabels: ['benfica vs porto'] });
    await openSuggestions();
    await typeTopic('Benf');

    await pressButton('benfica vs porto');

    expect(await screen.findByText('Derby night')).toBeOnTheScreen();
  });

  it('selects a topic from a category of the catalog', async () => {
    await openSuggestions();
    await pressButton('Type a topic');

    await pressButton('Animals');
    await pressButton('Add dog');

    expect(await screen.findByRole('heading', { name: 'Dog' })).toBeOnTheScreen();
  });

  it('names the limit for a topic that is too long', async () => {
    await openSuggestions();

    await typeTopic('a'.repeat(81));

    expect(await screen.findByText('Use at most 80 characters')).toBeOnTheScreen();
  });
});

describe('recent captures', () => {
  it('reopens a capture with topic artwork in place of its photo', async () => {
    await launchTestApp(backend, user);
    await pressButton('Take photo');
    await pressButton('Back');

    await pressButton('Recent captures');
    await pressButton('Sunset');

    expect(await screen.findByTestId('topicArtwork')).toBeOnTheScreen();
  });

  it('deletes a capture after a confirmation', async () => {
    await createTestCapture(user);
    await launchTestApp(backend, user, '/captures');

    await pressButton('Delete Sunset');
    await pressDialogButton('Delete');

    expect(await screen.findByText('No captures yet')).toBeOnTheScreen();
  });
});
