import * as KeepAwake from 'expo-keep-awake';
import { act, screen, waitFor } from 'expo-router/testing-library';

import { createTestServices, pressButton, renderApp } from '../dev/testing/testApp';

test('a demo job runs from Home to a shared PDF on the real routes', async () => {
  const services = await createTestServices();
  const { clock, shareRequests, printedDocuments } = services;
  const { simulator } = services.demo;
  renderApp(services);

  async function takeReadings() {
    for (const [index, angleDeg] of [0, 90, 180].entries()) {
      await screen.findByRole('button', { name: `Take reading ${index + 1}` });
      await act(async () => {
        simulator.turnShaftTo(angleDeg);
        clock.advanceTime(2000);
      });
      await pressButton(`Take reading ${index + 1}`);
    }
  }

  await pressButton('Try Demo mode');
  await pressButton('Basic alignment');
  await pressButton('Machine is locked out');
  expect(KeepAwake.activateKeepAwakeAsync).not.toHaveBeenCalled();
  await pressButton('Next');
  await takeReadings();
  expect(await screen.findByTestId('verdict')).toHaveTextContent('Out of tolerance');

  await pressButton('Correct');
  const { frontVMm, rearVMm, frontHMm, rearHMm } = simulator.getTrueValues();
  await act(async () => {
    simulator.changeShims('front', -frontVMm);
    simulator.changeShims('rear', -rearVMm);
    simulator.moveSideways('front', -frontHMm);
    simulator.moveSideways('rear', -rearHMm);
  });
  await pressButton('Next: horizontal');
  await pressButton('Re-measure');
  await takeReadings();
  expect(await screen.findByTestId('verdict')).toHaveTextContent('In tolerance');
  expect(KeepAwake.activateKeepAwakeAsync).toHaveBeenCalled();
  expect(KeepAwake.deactivateKeepAwake.mock.calls).toEqual(KeepAwake.activateKeepAwakeAsync.mock.calls);

  await pressButton('Finish');
  await pressButton('Create report');
  await pressButton('Share PDF');
  await waitFor(() => expect(shareRequests).toMatchObject([{ mimeType: 'application/pdf' }]));
  expect(printedDocuments).toEqual([expect.stringMatching(/As found[^]*As left/)]);
});
