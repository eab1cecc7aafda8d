import { fireEvent, screen } from '@testing-library/react-native';
import { ProblemError } from '../../../src/domain/problem';
import { createClosetItem, createFullData, createUncheckedItem } from '../../fakes/records';
import {
  advanceTime,
  enterText,
  launchAsFreeUser,
  launchAsSubscriber,
  pressControls,
} from '../support/appDriver';

async function openCloset(closetItems) {
  const services = await launchAsSubscriber({ closetItems });
  await pressControls('Closet');
  return services;
}

describe('adding', () => {
  test('a photo from the camera takes an optional label', async () => {
    await openCloset([]);
    await pressControls('Add', 'Take photo');
    await enterText('Label (optional)', ' Crêpe <b>blouse</b> 👚 ');
    await pressControls('Back');
    expect(screen.getByText('Crêpe <b>blouse</b> 👚')).toBeVisible();
  });

  test('a single photo is checked at once', async () => {
    await openCloset([]);
    await pressControls('Add', 'Choose from library');
    expect(screen.getByText('Tuck it into olive trousers.')).toBeVisible();
  });

  test('a label that cannot be saved stays in its field, beside the cause', async () => {
    const { faults } = await openCloset([]);
    await pressControls('Add', 'Take photo');
    faults.isDiskFull = true;
    await enterText('Label (optional)', 'Blouse');
    expect(screen.getByLabelText('Label (optional)')).toHaveDisplayValue('Blouse');
    expect(screen.getByText(/Your phone may be full/)).toBeVisible();
  });

  test('one unreadable photo among several is reported and the others are added', async () => {
    const { photoPicker, photoResizer } = await openCloset([]);
    photoPicker.pickPhotos.mockResolvedValue(['a.jpg', 'b.jpg', 'c.jpg']);
    photoResizer.resizePhoto.mockRejectedValueOnce(new Error('Unable to load source image'));
    await pressControls('Add', 'Choose from library');
    expect(screen.getAllByText('New piece')).toHaveLength(2);
    expect(screen.getByText('1 photo not added')).toBeVisible();
  });

  test('a closet of 200 items says that it is full', async () => {
    await openCloset(createFullData().closetItems);
    await pressControls('Add to closet');
    expect(screen.getByText('Your closet is full')).toBeVisible();
  });
});

test('a full closet mounts one page, and another when scrolled to its end', async () => {
  await openCloset(createFullData().closetItems);
  const cards = screen.getAllByText(/^item-/);
  expect(cards).toHaveLength(16);

  fireEvent.scroll(cards[0], {
    nativeEvent: {
      layoutMeasurement: { height: 800 },
      contentOffset: { y: 1200 },
      contentSize: { height: 2000 },
    },
  });

  expect(screen.getAllByText(/^item-/)).toHaveLength(32);
});

describe('opening an item', () => {
  test.each([
    ['unchecked', createUncheckedItem('Shirt')],
    ['stale', createClosetItem('Shirt', { checkedAgainstAnalysisId: 'older' })],
  ])('checks it once if it is %s', async (_name, item) => {
    const { api } = await openCloset([item]);
    await pressControls(/^Shirt/, 'Back', /^Shirt/);
    expect(screen.getByText('Tuck it into olive trousers.')).toBeVisible();
    expect(api.analyzeGarment).toHaveBeenCalledTimes(1);
  });

  test('does not repeat a refused check', async () => {
    const { api } = await openCloset([createUncheckedItem('Shirt')]);
    api.analyzeGarment.mockRejectedValue(new ProblemError('no_garment'));
    await pressControls('Shirt');
    expect(screen.getByText('No clothing found')).toBeVisible();
    expect(api.analyzeGarment).toHaveBeenCalledTimes(1);
  });

  test('checks again with a corrected category', async () => {
    const { api } = await openCloset([createClosetItem('Shirt')]);
    await pressControls(/^Shirt/, 'Jacket');
    expect(api.analyzeGarment.mock.lastCall[0]).toMatchObject({
      category: 'outerwear',
      palette: { undertone: 'warm' },
    });
  });

  test('checks it for a free user after they subscribe', async () => {
    const { api } = await launchAsFreeUser({ closetItems: [createUncheckedItem('Shirt')] });
    await pressControls('Closet', 'Shirt', 'Check this piece');
    expect(api.analyzeGarment).not.toHaveBeenCalled();
    await pressControls(/^Subscribe/);
    expect(screen.getByText('Tuck it into olive trousers.')).toBeVisible();
  });
});

describe('Check all', () => {
  const ITEMS = ['A', 'B', 'C'].map(createUncheckedItem);

  test('spaces its requests, shows progress and checks every item', async () => {
    const { api } = await openCloset(ITEMS);
    await pressControls('Check all, 3 pieces');
    expect(screen.getByText('Checking 1 of 3')).toBeVisible();
    expect(api.analyzeGarment).toHaveBeenCalledTimes(1);
    await advanceTime(2_000);
    expect(screen.getAllByText('Suits you')).toHaveLength(3);
  });

  test.each([
    ['no_garment', 3, '1 piece couldn’t be checked'],
    ['network_unavailable', 1, 'We lost the connection'],
    ['rate_limited', 1, 'That’s a lot at once'],
  ])(
    'after %s for the first item, sends %i in all',
    async (code, expectedCallCount, expectedText) => {
      const { api } = await openCloset(ITEMS);
      api.analyzeGarment.mockRejectedValueOnce(new ProblemError(code));
      await pressControls(/^Check all/);
      await advanceTime(2_000);
      expect(api.analyzeGarment).toHaveBeenCalledTimes(expectedCallCount);
      expect(screen.getByText(expectedText)).toBeVisible();
    },
  );
});

describe('tabs', () => {
  beforeEach(() =>
    openCloset([createClosetItem('Shirt'), createClosetItem('Tee', { verdict: 'avoid' })]),
  );

  test('Suits me lists only the items that suit', async () => {
    await pressControls('Suits me');
    expect(screen.getByText('Shirt')).toBeVisible();
    expect(screen.queryByText('Tee')).toBeNull();
  });

  test('New combos asks for 3 items', async () => {
    await pressControls('New combos');
    expect(screen.getByText('Add 3 or more outfits')).toBeVisible();
  });

  test('Add next says how many outfits a piece would make', async () => {
    await pressControls('Add next');
    expect(screen.getAllByText('Makes 2 new outfits')).toHaveLength(2);
  });
});
