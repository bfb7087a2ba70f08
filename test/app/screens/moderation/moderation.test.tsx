import { screen } from '@testing-library/react-native';

import { BackendError } from '@/lib/backend/backendError';
import { pressControl, renderRoute, renderTab } from '@test/app/support/renderApp';
import { buildCorrection, buildModeratedReport } from '@test/builders/moderation';
import { buildEstimate, buildReport } from '@test/builders/report';
import { NOW } from '@test/builders/time';
import { getResponseTimes } from '@test/fakes/fakeBackend';

import { MODERATOR, openModeration, queryHeading, rejectWith } from './screenActions';

const DRIVER = { userId: 'driver-2' };
const reportId = 'report-1';

const createPage = (items = [], nextCursor = null) => ({ items, nextCursor });

/** A list callable that returns `item` on the first call only, as if it was then decided. */
const listOnce = (item) =>
  jest
    .fn()
    .mockReturnValueOnce(createPage([item]))
    .mockReturnValue(createPage());

const renderModeration = (callables) =>
  openModeration({ listFlaggedReports: listOnce(buildModeratedReport()), ...callables });

it('offers no Moderation row to a driver', async () => {
  await renderTab('Settings', DRIVER);
  expect(screen.queryByText('Moderation')).toBeNull();
});

describe('the flag queue', () => {
  it('shows a report with its station and flag reasons', async () => {
    await renderModeration();
    for (const text of ['Ashram Road CNG', '45 min · 2 vehicles', '3 flags', 'Wrong wait × 2']) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  it.each([
    ['Hide report', 'setReportState', { reportId, state: 'hidden', onlyIfQueued: true }],
    ['Dismiss flags', 'dismissFlags', { reportId }],
  ])('calls on "%s" %s and removes the report', async (label, name, expectedRequest) => {
    const callable = jest.fn();
    await renderModeration({ [name]: callable });
    await pressControl(label);
    expect(callable).toHaveBeenCalledWith(expectedRequest);
    expect(screen.getByText('No flagged reports')).toBeOnTheScreen();
  });

  it('says when another moderator decided first', async () => {
    await renderModeration({ setReportState: rejectWith('already-exists') });
    await pressControl('Hide report');
    expect(screen.getByText('Another moderator has already handled this.')).toBeOnTheScreen();
  });

  it('keeps the report and shows the cause when a decision fails', async () => {
    await renderModeration({ setReportState: rejectWith('deadline-exceeded') });
    await pressControl('Hide report');
    expect(screen.getByText(/too slow/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Hide report' })).toBeEnabled();
  });

  it('closes when an action is refused after a demotion', async () => {
    const { services } = await renderModeration({ dismissFlags: rejectWith('permission-denied') });
    services.backend.data.profile = { role: 'driver' };
    await pressControl('Dismiss flags');
    expect(queryHeading('Moderation')).toBeNull();
  });

  it('suspends the reporter only after a confirmation', async () => {
    const suspendReporter = jest.fn();
    await renderModeration({ suspendReporter });
    await pressControl('Suspend reporter');
    expect(suspendReporter).not.toHaveBeenCalled();
    await pressControl('Suspend');
    expect(suspendReporter).toHaveBeenCalledWith({ reportId });
  });

  it('explains that a moderator cannot be suspended', async () => {
    await renderModeration({ suspendReporter: rejectWith('failed-precondition') });
    await pressControl('Suspend reporter');
    await pressControl('Suspend');
    expect(screen.getByText(/Moderators cannot be suspended/)).toBeOnTheScreen();
  });

  it('appends the next page at the end of the list', async () => {
    const firstPage = createPage([buildModeratedReport()], { sortValue: 3, id: reportId });
    const secondPage = createPage([buildModeratedReport({ id: 'report-2', waitMinutes: 5 })]);
    await renderModeration({
      listFlaggedReports: ({ cursor }) => (cursor ? secondPage : firstPage),
    });
    expect(await screen.findByText('5 min · 2 vehicles')).toBeOnTheScreen();
    expect(screen.getByText('45 min · 2 vehicles')).toBeOnTheScreen();
  });

  it('loads on "Try again" after a failure', async () => {
    const listFlaggedReports = jest
      .fn(() => createPage())
      .mockRejectedValueOnce(new BackendError('unavailable'));
    await renderModeration({ listFlaggedReports });
    await pressControl('Try again');
    expect(screen.getByText('No flagged reports')).toBeOnTheScreen();
  });
});

it('restores a hidden report', async () => {
  const setReportState = jest.fn();
  await renderModeration({ listHiddenReports: listOnce(buildModeratedReport()), setReportState });
  await pressControl('Hidden', 'radio');
  await pressControl('Restore report');
  expect(setReportState).toHaveBeenCalledWith({ reportId, state: 'accepted' });
});

it('reinstates a driver whose suspension has no report', async () => {
  const reinstateReporter = jest.fn();
  const listSuspensions = listOnce({ id: 'suspension-1', createdAt: NOW, report: null });
  await renderModeration({ listSuspensions, reinstateReporter });
  await pressControl('Suspended', 'radio');
  await pressControl('Reinstate driver');
  expect(reinstateReporter).toHaveBeenCalledWith({ suspensionId: 'suspension-1' });
});

it.each([
  [['Reject', 'Yes, reject'], 'rejectCorrection'],
  [['Review', 'Approve and save'], 'approveCorrection'],
])('calls on %j %s and removes the suggestion', async (labels, name) => {
  const callable = jest.fn();
  await renderModeration({ listPendingCorrections: listOnce(buildCorrection()), [name]: callable });
  await pressControl('Suggestions', 'radio');
  for (const label of labels) await pressControl(label);
  expect(callable).toHaveBeenCalledWith(expect.objectContaining({ correctionId: 'correction-1' }));
  expect(screen.getByText('No suggestions waiting')).toBeOnTheScreen();
});

describe('a report on station detail', () => {
  function renderDetail(account, { reports = [buildReport()], ...callables } = {}) {
    const getStationDetail = () => ({
      ...getResponseTimes(),
      estimate: buildEstimate(),
      reports: [...reports],
      typicalWaits: null,
    });
    const options = { ...account, callables: { getStationDetail, ...callables } };
    return renderRoute('StationDetail', { stationId: 'ashram-road' }, options);
  }

  async function flagAsSpam() {
    await pressControl('Flag report');
    await pressControl('Advert or spam', 'radio');
    await pressControl('Send flag');
  }

  it('is flagged with a reason, and then cannot be flagged again', async () => {
    const flagReport = jest.fn();
    await renderDetail(DRIVER, { flagReport });
    await flagAsSpam();
    expect(flagReport).toHaveBeenCalledWith({ reportId, flagReason: 'spam' });
    expect(screen.getByRole('button', { name: 'You flagged this report' })).toBeDisabled();
  });

  it('keeps the reason and shows the cause when flagging fails', async () => {
    await renderDetail(DRIVER, { flagReport: rejectWith('unavailable') });
    await flagAsSpam();
    expect(screen.getByText(/No connection/)).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Advert or spam' })).toBeChecked();
  });

  it('opens no flag sheet for a guest', async () => {
    await renderDetail({});
    await pressControl('Flag report');
    expect(queryHeading('Flag report')).toBeNull();
  });

  it('has no flag button for its author', async () => {
    await renderDetail(DRIVER, { reports: [buildReport({ isOwnReport: true })] });
    expect(screen.getByText(/Your report/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Flag report' })).toBeNull();
  });

  it('disappears when a moderator hides it', async () => {
    const reports = [buildReport()];
    await renderDetail(MODERATOR, { reports, setReportState: () => reports.pop() });
    await pressControl('Moderate report');
    await pressControl('Hide report');
    expect(await screen.findByText('No reports yet')).toBeOnTheScreen();
  });
});
