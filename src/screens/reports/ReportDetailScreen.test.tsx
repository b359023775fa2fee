import { act, screen } from '@testing-library/react-native';

import { createTestEnvironment } from '@test/createTestEnvironment';
import { chooseMenuAction, mockActionSheet, pressButton } from '@test/interactions';
import { renderApp } from '@test/render';

import { buildReport } from '../../../dev/server/factories';

beforeEach(mockActionSheet);

async function openReport(fields: Parameters<typeof buildReport>[0] = {}) {
  const environment = createTestEnvironment();
  const report = buildReport(fields);
  environment.server.database.reports.set(report.id, report);
  return { report, ...(await renderApp({ environment, path: `/r/${report.id}` })) };
}

it('says that a removed report is gone, without a refresh', async () => {
  const { report, server } = await openReport();
  await screen.findByText('Awaiting check');

  server.database.reports.clear();
  act(() => server.publishEvent({ type: 'pinRemoved', id: report.id }));

  expect(await screen.findByText('This is no longer here')).toBeOnTheScreen();
});

it('opens the whole photo on a tap', async () => {
  await openReport();

  await pressButton('Show the whole photo');

  expect(screen.getByLabelText('Photo')).toHaveProp('contentFit', 'contain');
});

it('offers no Share for a rejected report', async () => {
  await openReport({ status: 'rejected', mission: null, isOwn: true });

  await screen.findByText('Rejected');

  expect(screen.queryByRole('button', { name: 'Share' })).toBeNull();
});

it('opens the flag sheet for the report of another user', async () => {
  await openReport({ isOwn: false });
  await pressButton('More actions');

  await chooseMenuAction('Flag for a moderator');

  expect(await screen.findAllByRole('radio')).not.toHaveLength(0);
});
