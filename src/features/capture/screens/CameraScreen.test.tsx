import { setImmediate } from 'node:timers/promises';

import { act, screen, waitFor } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import sharp from 'sharp';

import { AppError } from '../../../../backend/src/appError';
import { createFakePhoto } from '../../../../dev/fakes/app/fakeImages';
import {
  openTab,
  pressButton,
  pressControl,
  pressDialogButton,
} from '../../../../test/app/interactions';
import { createTestDevice, type TestDevice } from '../../../../test/app/testDevice';
import { setUpTestBackend } from '../../../../test/backend/testBackend';
import { createTestChat } from '../../../../test/factories/chats';
import { createTestUser, type TestUser } from '../../../../test/factories/users';

const backend = setUpTestBackend();
let user: TestUser;
let device: TestDevice;

beforeEach(async () => {
  user = await createTestUser(backend);
  device = await createTestDevice(backend, user);
});

function findEnabledShutter() {
  return screen.findByRole('button', { name: 'Take photo', disabled: false });
}

async function launchCamera() {
  await device.launchApp();
  await findEnabledShutter();
}

async function fireGesture(testId: string, events: object[]) {
  // GestureDetector installs a render's callbacks in an effect, followed by `setImmediate`.
  await act(async () => {});
  await setImmediate();
  await act(async () => fireGestureHandler(getByGestureTestId(testId), events));
}

function createPendingPromise() {
  return new Promise<never>(() => {});
}

describe('access', () => {
  it('requests an undetermined permission once, and explains a refusal', async () => {
    Object.assign(device.camera.permission, { status: 'undetermined', answer: 'denied' });

    await device.launchApp();

    expect(await screen.findByText('Camera access is off')).toBeOnTheScreen();
    expect(device.camera.permission.requestCount).toBe(1);
  });

  it('starts the camera when a denied permission is granted on a second request', async () => {
    device.camera.permission.status = 'denied';
    await device.launchApp();

    await pressButton('Allow camera');

    expect(await findEnabledShutter()).toBeOnTheScreen();
  });

  it('opens the system settings for a blocked permission', async () => {
    device.camera.permission.status = 'blocked';
    await device.launchApp();

    await pressButton('Open settings');

    expect(device.links.settingsOpenCount).toBe(1);
  });

  it('starts the camera on the return from granting the permission in settings', async () => {
    device.camera.permission.status = 'blocked';
    await device.launchApp();
    await screen.findByText('Camera access is off');

    await act(async () => device.lifecycle.setForeground(false));
    device.camera.permission.status = 'granted';
    await act(async () => device.lifecycle.setForeground(true));

    expect(await findEnabledShutter()).toBeOnTheScreen();
  });

  it('reads a gallery photo on a device without a camera', async () => {
    device.camera.state.isAvailable = false;
    await device.launchApp();
    await screen.findByText('No camera available');

    await pressButton('Choose from gallery');

    expect(await screen.findByRole('heading', { name: 'Sunset' })).toBeOnTheScreen();
  });

  it('stops the camera when the screen loses focus', async () => {
    await launchCamera();

    await openTab('Chats');

    expect(device.camera.state.activePosition).toBeNull();
  });

  it('stops the camera when the app goes to the background', async () => {
    await launchCamera();

    await act(async () => device.lifecycle.setForeground(false));

    expect(device.camera.state.activePosition).toBeNull();
  });

  it('restarts the camera on the return from Suggestions', async () => {
    await launchCamera();
    await pressButton('Take photo');

    await pressButton('Back');

    expect(await findEnabledShutter()).toBeOnTheScreen();
  });
});

describe('controls', () => {
  beforeEach(launchCamera);

  it('takes the photo with the selected flash mode', async () => {
    await pressButton('Flash off');
    await pressButton('Flash automatic');

    await pressButton('Take photo');

    expect(device.camera.state.flashModes).toEqual(['on']);
  });

  it('plays a haptic for the shutter', async () => {
    await pressButton('Take photo');

    expect(device.recorded.hapticEffects).toEqual(['impact']);
  });

  it('flips to the front camera', async () => {
    await pressButton('Flip camera');

    expect(device.camera.state.activePosition).toBe('front');
  });

  it.each([
    { scale: 1.5, expectedZoom: 3 },
    { scale: 10, expectedZoom: 8 },
  ])('zooms from 2 to $expectedZoom for a pinch by $scale', async ({ scale, expectedZoom }) => {
    await pressButton('Zoom 1×');

    await fireGesture('viewfinderPinch', [{ state: State.ACTIVE, scale: 1 }, { scale }]);

    expect(device.camera.state.zoomFactor).toBe(expectedZoom);
  });

  it('focuses on the tapped point', async () => {
    await fireGesture('viewfinderTap', [{ state: State.ACTIVE, x: 40, y: 90 }]);

    expect(device.camera.state.focusPoints).toEqual([{ x: 40, y: 90 }]);
  });
});

describe('reading a photo', () => {
  beforeEach(launchCamera);

  it('resizes the photo to 1,600 pixels before the upload', async () => {
    const labelPhoto = jest.spyOn(backend.context, 'labelPhoto');
    device.gallery.pickImage = () => createFakePhoto(3200, 2400);

    await pressButton('Choose from gallery');

    await screen.findByText('Looks like');
    const metadata = await sharp(labelPhoto.mock.lastCall?.[0]).metadata();
    expect(metadata).toMatchObject({ width: 1600, height: 1200 });
  });

  it('shows the frozen frame under the spinner', async () => {
    device.images.appendImage = createPendingPromise;

    await pressButton('Take photo');

    expect(await screen.findByText('Reading your photo')).toBeOnTheScreen();
    expect(screen.getByTestId('frozenFrame')).toBeOnTheScreen();
  });

  it('returns to the camera on Cancel', async () => {
    device.images.appendImage = createPendingPromise;
    await pressButton('Take photo');

    await pressButton('Cancel');

    expect(await findEnabledShutter()).toBeOnTheScreen();
  });

  it('sends the same photo again after a labeler failure', async () => {
    backend.labeler.failure = new Error('The worker exited');
    await pressButton('Take photo');
    await screen.findByText("Couldn't read the photo");
    backend.labeler.failure = null;

    await pressButton('Try again');

    expect(await screen.findByRole('heading', { name: 'Sunset' })).toBeOnTheScreen();
  });

  it('links to Discover after a labeler failure', async () => {
    backend.labeler.failure = new Error('The worker exited');
    await pressButton('Take photo');

    await pressButton('Browse Discover');

    expect(screen.getByRole('tab', { name: 'Discover' })).toBeSelected();
  });

  it.each([
    ['IMAGE_TOO_LARGE', /too large/],
    ['UNREADABLE_IMAGE', /isn't a photo/],
  ] as const)('names the cause of the refusal %s', async (code, expectedText) => {
    backend.labeler.failure = new AppError(code, 'The file was refused');

    await pressButton('Choose from gallery');

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it("opens the invite for a photo of an invite link's QR code", async () => {
    const creator = await createTestUser(backend);
    const chat = await createTestChat(creator, { name: 'Roof party', privacy: 'private' });
    backend.labeler.reading.qrCodeTexts = [`https://samesky.test/invite/${chat.inviteToken}`];

    await pressButton('Take photo');

    expect(await screen.findByText('Roof party')).toBeOnTheScreen();
  });
});

describe('location', () => {
  beforeEach(launchCamera);

  async function enableLocation() {
    await pressControl('switch', 'Use my location');
    await screen.findByRole('switch', { checked: true });
  }

  /** Resolves to the stored capture once its suggestions are open. */
  async function takePhoto() {
    await pressButton('Take photo');
    await screen.findByText('Looks like');
    return (await user.get('/captures')).body.items[0];
  }

  it('sends no position after the toggle is turned off', async () => {
    await enableLocation();
    await pressControl('switch', 'Use my location');
    await screen.findByRole('switch', { checked: false });

    expect(await takePhoto()).toMatchObject({ lat: null, lng: null });
  });

  it('starts with the toggle off even if the permission is granted', async () => {
    device.location.permission.status = 'granted';
    await device.restartApp();

    expect(await takePhoto()).toMatchObject({ lat: null, lng: null });
  });

  it('remembers the toggle after a restart', async () => {
    await enableLocation();

    await device.restartApp();

    await waitFor(() => expect(screen.getByRole('switch')).toBeChecked());
  });

  it('reads the photo without a position that never arrives', async () => {
    device.location.getPosition = createPendingPromise;
    await enableLocation();

    expect(await takePhoto()).toMatchObject({ labels: ['sunset'], lat: null });
  });

  it('offers the system settings for a blocked permission', async () => {
    device.location.permission.status = 'blocked';

    await pressControl('switch', 'Use my location');
    await pressDialogButton('Open settings');

    expect(device.links.settingsOpenCount).toBe(1);
  });
});
