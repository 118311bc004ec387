import { expect, type Page } from '@playwright/test';

import { navigateTo, openApp, reloadApp } from './app';

const MISSING_ID = '00000000-0000-4000-8000-000000000000';
const DEEP_LINKS = [
  `/alignment/${MISSING_ID}`,
  `/alignment/${MISSING_ID}/shims`,
  `/machines/${MISSING_ID}`,
  `/machines/${MISSING_ID}/edit`,
  `/reports/${MISSING_ID}`,
  `/reports/${MISSING_ID}/sign`,
  `/connect?sessionId=${MISSING_ID}`,
  '/machines/%25',
  '/missing',
];
const UNIT_FAULTS = [{ isAbsent: true }, { isStalled: true }, { isOutOfRange: true }, { batteryPct: 4 }];
const NUMBER_TEXTS = ['0,1', '0.25', '-0.3', '2', '150', '400', '1,200', '', 'x'];
const FREE_TEXTS = ['Ölpumpe <b>7</b>', "100% '_", '泵', 'PMP-0101', ''];

/** Lists the enabled controls of the top screen or dialog, and tags them for `getControl`. Null while input is blocked. */
function collectControls() {
  const isShown = (element) => element.checkVisibility() && !element.closest('[aria-hidden="true"]');
  const root = [...document.querySelectorAll('[aria-modal="true"]')].at(-1) ?? document.body;
  if ([...root.querySelectorAll('[data-testid="double-tap-guard"]')].some(isShown)) return null;
  document.querySelectorAll('[data-walk-index]').forEach((element) => element.removeAttribute('data-walk-index'));
  const selector = '[role=button], [role=radio], [role=switch], [role=checkbox], [role=tab], input, textarea';
  const controls = [...root.querySelectorAll(selector)]
    .filter(
      (element) => isShown(element) && element.ariaDisabled !== 'true' && element.dataset.testid !== 'dev-panel-handle',
    )
    .map((element, index) => {
      element.dataset.walkIndex = index;
      const isInput = element.matches('input, textarea');
      return {
        index,
        label: element.ariaLabel ?? element.textContent,
        isInput,
        isNumeric: element.inputMode === 'decimal',
      };
    });
  return controls.length > 0 ? controls : null;
}

/** A screen on which no control becomes available is a dead end, and times out here. */
export async function listControls(page: Page) {
  return (await page.waitForFunction(collectControls, null, { polling: 30 })).jsonValue();
}

function getControl(page: Page, control) {
  return page.locator(`[data-walk-index="${control.index}"]`);
}

/** Taps the control's position, as a finger would, whatever is there by then. */
export async function tapControl(page: Page, control, clickCount = 1) {
  const [center] = await getControl(page, control).evaluateAll((elements) =>
    elements.map((element) => {
      element.scrollIntoView({ block: 'nearest' });
      const { x, y, width, height } = element.getBoundingClientRect();
      return { x: x + width / 2, y: y + height / 2 };
    }),
  );
  if (center) await page.mouse.click(center.x, center.y, { clickCount });
}

const FORWARD_LABEL =
  /^(New alignment|Resume|Start alignment|Basic alignment|Boiler feed pump|Reconnect|Machine is locked out|Next$|Next: |Take reading|Correct$|Re-measure|Not moved|Continue$|Create report)/;
const STABILITY_WAIT_MS = 1600;

/** Returns a function that performs one random action and returns its description. */
export function createRandomActor(page: Page, drawRandom: () => number) {
  const pickItem = (items) => items[Math.floor(drawRandom() * items.length)];

  async function operateControl(control, clickCount = 1) {
    await tapControl(page, control, control.isInput ? 3 : clickCount);
    if (!control.isInput) return `${clickCount === 1 ? 'tap' : 'double tap'} ${control.label}`;
    const text = pickItem(control.isNumeric ? NUMBER_TEXTS : FREE_TEXTS);
    await page.keyboard.press('Backspace');
    await page.keyboard.insertText(text);
    return `type "${text}" in ${control.label}`;
  }

  async function turnShaft() {
    await page.evaluate(() => {
      const { services, bluetooth } = window.collinear;
      for (const { simulator } of [services.demo, bluetooth]) simulator.turnShaftBy(50);
    });
    await page.waitForTimeout(STABILITY_WAIT_MS);
    return 'turn shaft';
  }

  /** Favours the next step of a job, so that the walk reaches the late screens. */
  async function advanceJob(controls) {
    const forwardControls = controls.filter(({ label }) => FORWARD_LABEL.test(label));
    if (forwardControls.length > 0) return operateControl(forwardControls[0], pickItem([1, 1, 2]));
    return (await page.getByTestId('live-angle').first().isVisible())
      ? turnShaft()
      : operateControl(pickItem(controls));
  }

  async function goBack() {
    await page.goBack();
    if (page.url() === 'about:blank') await openApp(page);
    return 'browser back';
  }

  async function openLink(path: string) {
    await navigateTo(page, path);
    return `open ${path}`;
  }

  async function openLatestJob() {
    const [latest] = await page.evaluate(() => {
      const { sessions, flags } = window.collinear.services.storage;
      return sessions.listOpen(flags.getFlags().isDemoMode);
    });
    return openLink(latest ? `/alignment/${latest.session.id}` : '/machines/pick');
  }

  async function callBluetooth(method: string, ...parameters: unknown[]) {
    await page.evaluate(([name, values]) => window.collinear.bluetooth[name](...values), [method, parameters]);
    return `${method}(${JSON.stringify(parameters)})`;
  }

  const weightedActions = [
    [40, advanceJob],
    [34, (controls) => operateControl(pickItem(controls))],
    [8, (controls) => operateControl(pickItem(controls), 2)],
    [3, goBack],
    [1, () => reloadApp(page).then(() => 'reload')],
    [2, () => openLink(pickItem(DEEP_LINKS))],
    [4, openLatestJob],
    [2, () => callBluetooth('setFaults', pickItem(['S', 'M']), pickItem(UNIT_FAULTS))],
    [1, () => callBluetooth('setPhoneState', { radio: 'off' })],
    [5, () => callBluetooth('clearFaults')],
  ].flatMap(([weight, action]) => Array(weight).fill(action));

  return async () => pickItem(weightedActions)(await listControls(page));
}

/** The only controls that may remove a reading: each says so, or makes the reading invalid. */
const DISCARDING_LABEL =
  /^(Start over|Discard|Delete|Moved|Remounted|Yes: measure again|Correct$|Reverse dial|Rim and face|Typed results)/;

/** Returns a function that fails when a stored reading has gone without the user asking, and returns the total seen. */
export async function createReadingAudit(page: Page) {
  const readingsBySessionId = new Map<string, string[]>();
  const allReadings = new Set<string>();
  let pressedLabels: string[] = [];
  await page.exposeFunction('recordPress', (label: string) => (pressedLabels = [...pressedLabels.slice(-3), label]));
  await page.addInitScript(() =>
    document.addEventListener(
      'click',
      ({ target }) => window.recordPress(target.closest('[aria-label]')?.ariaLabel ?? ''),
      true,
    ),
  );

  return async function auditReadings() {
    const sessions = await page.evaluate(
      async (knownIds) => {
        const { storage, sessionStore } = window.collinear.services;
        const ids = new Set([...knownIds, sessionStore.state.getState().active?.session.id].filter(Boolean));
        return Promise.all([...ids].map(async (id) => ({ id, ...(await storage.sessions.findById(id)) })));
      },
      [...readingsBySessionId.keys()],
    );

    for (const { id, readings = [], measurements = [] } of sessions) {
      const keys = [
        ...readings,
        ...measurements.flatMap(({ source }) => (source.readings?.length ? source.readings : [])),
      ].map(({ takenAt, sMm }) => `${takenAt}:${sMm}`);
      if (!pressedLabels.some((label) => DISCARDING_LABEL.test(label))) {
        expect(keys, `readings after pressing ${pressedLabels.join(', ')}`).toEqual(
          expect.arrayContaining(readingsBySessionId.get(id) ?? []),
        );
      }
      expect(readings.map(({ index }) => index)).toEqual(readings.map((_, index) => index + 1));
      readingsBySessionId.set(id, keys);
      keys.forEach((key) => allReadings.add(key));
    }
    return allReadings.size;
  };
}
