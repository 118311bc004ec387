import { act, fireEvent, getMockContext, screen } from 'expo-router/testing-library';
import { AccessibilityInfo, Appearance, Dimensions, Modal, Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

import { storeSampleLibrary } from '../dev/storage/sampleLibrary';
import { createTestReport } from '../dev/testing/reportFixtures';
import { METHOD_JOBS } from '../dev/testing/reportJobs';
import { createTestServices, pressButton, renderApp } from '../dev/testing/testApp';
import { OPEN_SESSION_STATES } from './services/domain';
import { commonText } from './services/i18n/common';
import { flowText } from './services/i18n/flow';

const WINDOWS = { phone: { width: 360, height: 640 }, tablet: { width: 1180, height: 820 } };
const ROUTE_PATTERNS = getMockContext('./Frontend/app')
  .keys()
  .filter((fileName) => !/_layout|\+not-found/.test(fileName))
  .map((fileName) => fileName.replace(/^\.|(\/index)?\.tsx$/g, '') || '/');
const FAILURE_TITLES = [commonText.crashTitle, commonText.notFoundTitle, commonText.loadFailedTitle];

function setWindow(size) {
  const metrics = { ...size, scale: 2, fontScale: 1 };
  act(() => Dimensions.set({ window: metrics, screen: metrics }));
}

async function storeOpenSession({ storage, clock }, job, state) {
  const { machine, report } = createTestReport(job);
  const session = { ...report.snapshot.session, state, lastActivityAt: clock.getTimeMs() };
  await storage.sessions.save(session, { machine });
  return session.id;
}

async function openUrl(services, url) {
  renderApp(services, url);
  await act(() => jest.advanceTimersByTimeAsync(100));
  if (screen.queryByText(flowText.movedCancel)) await pressButton(flowText.movedCancel);
  await act(() => jest.advanceTimersByTimeAsync(100));
}

/** What a browser tolerates and a phone does not: text outside `Text`, and path data that is not numeric. */
function listNativeFaults({ type, props, children }) {
  return [
    ...(/NaN|Infinity|undefined|null/.test(props.d ?? '') ? [props.d] : []),
    ...(children ?? []).flatMap((child) => {
      if (typeof child !== 'string') return listNativeFaults(child);
      return type === 'Text' ? [] : [`"${child}" in ${type}`];
    }),
  ];
}

function expectValidScreens() {
  for (const size of [WINDOWS.tablet, WINDOWS.phone]) {
    setWindow(size);
    expect(screen.getAllByRole('heading')).not.toEqual([]);
    expect(FAILURE_TITLES.filter((title) => screen.queryByText(title))).toEqual([]);
    expect(screen.queryByLabelText(commonText.loading)).toBeNull();
    expect([screen.toJSON()].flat().flatMap(listNativeFaults)).toEqual([]);
  }
}

beforeEach(() => {
  setWindow(WINDOWS.phone);
  for (const level of ['error', 'warn']) jest.spyOn(console, level).mockClear();
});

afterEach(() => {
  expect(console.error).not.toHaveBeenCalled();
  expect(console.warn).not.toHaveBeenCalled();
});

test.each(ROUTE_PATTERNS)('%s renders on a phone and a tablet', async (pattern) => {
  const services = await createTestServices();
  const { machine, report } = await storeSampleLibrary(services.storage);
  const sessionId = await storeOpenSession(services, METHOD_JOBS.laserSweep, 'results');
  const parameters = { machineId: machine.id, reportId: report.id, sessionId, videoId: 'setup' };
  const url = pattern.replace(/\[(\w+)\]/, (_, name) => parameters[name]);
  await openUrl(services, url);
  expect(screen).toHavePathname(url);
  expectValidScreens();
});

describe.each(['laserSweep', 'reverseDial', 'rimFace', 'typed'])('a demo job by %s', (method) => {
  test.each(OPEN_SESSION_STATES)('renders the step %s', async (state) => {
    const services = await createTestServices();
    const job = { ...METHOD_JOBS[method], machine: { ...METHOD_JOBS[method].machine, demo: true } };
    await openUrl(services, `/alignment/${await storeOpenSession(services, job, state)}`);
    expect(screen.getByRole('heading', { name: flowText.step[state] })).toBeOnTheScreen();
    expectValidScreens();
  });
});

test('a dialog stacks on a sheet, without view controllers on iOS, and both close with their screen', async () => {
  const services = await createTestServices();
  await openUrl(services, `/alignment/${await storeOpenSession(services, {}, 'results')}`);
  const countWindows = () => [FullWindowOverlay, Modal].map((type) => screen.UNSAFE_queryAllByType(type).length);
  await pressButton(flowText.jobMenu);
  await pressButton(flowText.abandon);
  expect(countWindows()).toEqual(Platform.OS === 'ios' ? [2, 0] : [0, 2]);
  await pressButton(flowText.abandonConfirm);
  expect(screen).toHavePathname('/');
  expect(countWindows()).toEqual([0, 0]);
});

test('a phone stays upright, and a tablet turns', async () => {
  await openUrl(await createTestServices(), '/');
  const hasLockedScreen = () => screen.UNSAFE_queryAllByProps({ screenOrientation: 'portrait_up' }).length > 0;
  expect(hasLockedScreen()).toBe(true);
  setWindow(WINDOWS.tablet);
  expect(hasLockedScreen()).toBe(false);
});

test('native controls follow the theme setting', async () => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
  await openUrl(await createTestServices(), '/settings');
  await act(async () => fireEvent.press(screen.getByRole('radio', { name: 'Dark' })));
  expect(setColorScheme.mock.calls).toEqual([['unspecified'], ['dark']]);
});

test('a screen reader announces the error of a field', async () => {
  await openUrl(await createTestServices(), '/machines/new');
  await pressButton('Save');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Name required');
});
