import { createTestBluetooth } from '../../../dev/testing/testBluetooth';
import { findScanNotice, listKits } from './kitListing';

async function scanUnits(presentUnitNames) {
  const bluetooth = createTestBluetooth();
  const { clock, controls, kitLink } = bluetooth;
  ['S', 'M', 'S2', 'M2'].forEach((name) => controls.setFaults(name, { isAbsent: !presentUnitNames.includes(name) }));
  kitLink.scan.startScan();
  await clock.advanceTimeAsync(1000);
  return {
    ...bluetooth,
    getNotice: () => findScanNotice(kitLink.scan.getState(), kitLink.getState()),
    getKits: () => listKits(kitLink.scan.getState().devices, kitLink.getState()),
  };
}

describe('the list of kits', () => {
  test.each([
    [[], null, 'noUnits'],
    [['M'], null, 'missingUnit'],
    [['S', 'M'], null, null],
    [['S', 'S2'], 'onlyStationaryUnits', 'onlyStationaryUnits'],
    [['M', 'M2'], 'onlyMovableUnits', 'onlyMovableUnits'],
    [['S', 'M', 'S2', 'M2'], 'severalKits', 'severalKits'],
  ])('with %j in range has the notice %s during the scan and %s after it', async (unitNames, duringScan, afterScan) => {
    const { clock, getNotice } = await scanUnits(unitNames);
    expect(getNotice()).toBe(duringScan);
    await clock.advanceTimeAsync(19_000);
    expect(getNotice()).toBe(afterScan);
  });

  test('never combines the units of two kits', async () => {
    const { clock, controls, kitLink, getKits } = await scanUnits(['S', 'M', 'S2', 'M2']);
    const [firstKit, secondKit] = getKits();
    expect([firstKit, secondKit]).toMatchObject([
      { kitNumber: 1042, modelName: 'C30', units: [{ role: 'S', rssiDbm: -52 }, { role: 'M' }] },
      { kitNumber: 2117, modelName: 'C20', units: [{ role: 'S', rssiDbm: -86 }, { role: 'M' }] },
    ]);
    for (const unit of [firstKit.units[0], secondKit.units[1]]) {
      kitLink.connectUnit(unit);
      await clock.advanceTimeAsync(1000);
    }
    expect(kitLink.getState()).toMatchObject({ phase: 'disconnected', units: { S: null, M: { phase: 'connected' } } });
    expect(controls.units.S.isConnected()).toBe(false);

    kitLink.connectUnit(secondKit.units[0]);
    await clock.advanceTimeAsync(1000);
    expect(getKits().map(({ kitNumber }) => kitNumber)).toEqual([2117]);
  });
});
