import { screen } from '@testing-library/react-native';
import { createAnalysis, createResult } from '../../fakes/records';
import { launchAsFreeUser, pressControls } from '../support/appDriver';

test('plots the glow level from the oldest scan to the latest', async () => {
  await launchAsFreeUser({
    analyses: [
      createAnalysis(),
      createAnalysis('older', { glowLevel: 60, createdAt: '2026-12-01T09:00:00.000Z' }),
    ],
  });
  await pressControls('History');
  expect(screen.getByLabelText('Glow level went from 60 to 72 over 2 scans')).toBeVisible();
});

test('deletes an entry with its files', async () => {
  const { files } = await launchAsFreeUser({ results: [createResult()] });
  await pressControls('History', 'Delete French Bob in Copper', 'Delete');
  expect(screen.queryByText('French Bob in Copper')).toBeNull();
  expect([...files.keys()]).toEqual(['analysis/analysis-1.jpg']);
});

test('compares at most four looks', async () => {
  const titles = ['Cut A', 'Cut B', 'Cut C', 'Cut D', 'Cut E'];
  await launchAsFreeUser({ results: titles.map(title => createResult(title, { title })) });
  await pressControls(
    'History',
    'Choose looks to compare',
    ...titles.map(title => new RegExp(`^${title}`)),
    /^Compare,/,
  );
  expect(screen.getAllByText(/^Cut/).map(text => text.props.children)).toEqual(titles.slice(1));
});
