import { screen } from '@testing-library/react-native';
import { ProblemError } from '../../../src/domain/problem';
import { getStoredIds } from '../../fakes/createFakeServices';
import { BODY_PHOTO, createClosetItem } from '../../fakes/records';
import { SELFIE_ANALYSIS } from '../../fakes/responses';
import {
  advanceTime,
  enterText,
  launchAsSubscriber,
  pressControls,
  setSwitch,
} from '../support/appDriver';

test('Best Look sends the stored advice with the options and lists what was applied', async () => {
  const { api } = await launchAsSubscriber();
  await pressControls('Looks', /^Best Look/, 'Add a selfie', 'Take photo', 'Evening');
  await setSwitch('Keep my hair', true);

  await pressControls('Generate, 3 left');

  expect(api.generateImage.mock.lastCall[0].params).toEqual({
    bestLookAdvice: SELFIE_ANALYSIS.bestLookAdvice,
    makeupIntensity: 'evening',
    keepHair: true,
  });
  expect(screen.getByText('A sheer tint, pressed in')).toBeVisible();
});

test('Best Look sends a changed intensity instead of retrying the failed one', async () => {
  const { api } = await launchAsSubscriber();
  api.generateImage.mockRejectedValueOnce(new ProblemError('internal_error'));
  await pressControls('See your best look', 'Add a selfie', 'Take photo', /^Generate/);
  await pressControls('Evening', /^Generate/);
  expect(api.generateImage.mock.lastCall[0].params.makeupIntensity).toBe('evening');
});

describe('Profile Photos', () => {
  const FIELD_LABEL = 'Or describe a scene';
  let api;
  beforeEach(async () => {
    ({ api } = await launchAsSubscriber());
    await pressControls('Looks', /^Profile Photos/, 'Add a selfie', 'Take photo');
  });

  test('a chip sends its label and keeps the typed text', async () => {
    await enterText(FIELD_LABEL, 'a garden');
    await pressControls('Seaside', /^Generate/, /^Try another/);
    expect(api.generateImage.mock.lastCall[0].params).toEqual({ scene: 'Seaside' });
    expect(screen.getByLabelText(FIELD_LABEL)).toHaveDisplayValue('a garden');
  });

  test('a description of 200 characters with accents and emoji is sent unchanged', async () => {
    const scene = `café ${'🌅'.repeat(195)}`;
    await enterText(FIELD_LABEL, scene);
    await pressControls(/^Generate/);
    expect(api.generateImage.mock.lastCall[0].params).toEqual({ scene });
  });

  test('a description of 201 characters is refused beside the field', async () => {
    await enterText(FIELD_LABEL, 'a'.repeat(201));
    expect(screen.getByText('Use at most 200 characters.')).toBeVisible();
    expect(screen.getByLabelText(/^Generate/)).toBeDisabled();
  });

  test('a rejected scene shows "Try a different scene"', async () => {
    api.generateImage.mockRejectedValue(new ProblemError('scene_rejected'));
    await pressControls(/^Generate/);
    expect(screen.getByText('Try a different scene')).toBeVisible();
  });

  test('an unsupported scene offers the nearest options', async () => {
    api.generateImage.mockRejectedValueOnce(
      new ProblemError('scene_unsupported', { suggestions: ['Desert at night'] }),
    );
    await pressControls(/^Generate/, 'Desert at night', /^Generate/);
    expect(screen.getByLabelText('Your result: Desert at night')).toBeVisible();
  });
});

describe('See It On You', () => {
  async function openTryOn(data) {
    const services = await launchAsSubscriber(data);
    await pressControls('Looks', 'See It On You');
    return services;
  }

  test('the self-timer takes the body photo after 10 seconds', async () => {
    const services = await openTryOn({});
    await pressControls('Add a full-body photo', 'Take photo');
    for (let second = 0; second < 10; second += 1) {
      expect(getStoredIds(services, 'bodyPhoto')).toEqual([]);
      await advanceTime(1_000);
    }
    expect(screen.getByLabelText('Your full-body photo')).toBeVisible();
  });

  test('opening the photo guide cancels the self-timer', async () => {
    await openTryOn({});
    await pressControls('Add a full-body photo', 'Take photo', 'Photo guide', 'Got it');
    expect(screen.getByLabelText('Take photo')).toBeVisible();
  });

  test('a garment from the library gives a result that says it previews style, not fit', async () => {
    const { api } = await openTryOn({ bodyPhoto: BODY_PHOTO });
    await pressControls('Choose clothing from library', 'Generate');
    expect(api.generateImage.mock.lastCall[0]).toMatchObject({
      photo: 'bytes of body/photo.jpg',
      garmentPhoto: 'library.jpg at 1280 px',
    });
    expect(screen.getByText('Previews style, not fit.')).toBeVisible();
  });

  test('a garment from the camera is tried on without joining the closet', async () => {
    const services = await openTryOn({ bodyPhoto: BODY_PHOTO });
    await pressControls('Photograph clothing', 'Take photo', 'Generate');
    expect(services.api.generateImage.mock.lastCall[0].garmentPhoto).toBe('camera.jpg at 1280 px');
    expect(getStoredIds(services, 'closetItems')).toEqual([]);
  });

  test('shoes are not offered', async () => {
    await openTryOn({
      closetItems: [createClosetItem('Boots', { category: 'shoes' }), createClosetItem('Shirt')],
    });
    expect(screen.getAllByLabelText(/^(Boots|Shirt)$/)).toEqual([screen.getByLabelText('Shirt')]);
  });

  test('deleting the body photo removes its file', async () => {
    const { files } = await openTryOn({ bodyPhoto: BODY_PHOTO });
    await pressControls('Delete full-body photo', 'Delete');
    expect(files.has(BODY_PHOTO.path)).toBe(false);
  });
});
