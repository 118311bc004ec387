import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import type { ReactNode } from 'react';

import { ServicesProvider } from '../../Frontend/components/shell/ServicesProvider';
import { createServices, type Services } from '../../Frontend/services/createServices';
import type { ShareRequest } from '../../Frontend/services/device/shareTarget';
import type { StorageControls } from '../storage/instrumentBackends';
import type { ManualClock } from './manualClock';
import { createTestBluetooth } from './testBluetooth';
import { createTestBackends } from './testStorage';

export interface TestServices extends Services {
  clock: ManualClock;
  storageControls: StorageControls;
  printedDocuments: string[];
  shareRequests: ShareRequest[];
}

/** The production services over the fake kit and in-memory storage, on a manual clock. */
export async function createTestServices(): Promise<TestServices> {
  const bluetooth = createTestBluetooth();
  const { clock } = bluetooth;
  const { backends, controls } = createTestBackends();
  const printedDocuments: string[] = [];
  const shareRequests: ShareRequest[] = [];
  const services = await createServices({
    clock,
    bluetooth,
    storageBackends: backends,
    pdfRenderer: {
      async renderPdf(html) {
        printedDocuments.push(html);
        return new TextEncoder().encode('%PDF');
      },
    },
    shareTarget: { shareFile: async (request) => void shareRequests.push(request) },
  });
  return { ...services, clock, storageControls: controls, printedDocuments, shareRequests };
}

/** Renders the app's real routes under a jest-expo preset. */
export function renderApp(services: Services, initialUrl = '/'): void {
  renderRouter('./Frontend/app', {
    initialUrl,
    wrapper: ({ children }: { children: ReactNode }) => (
      <ServicesProvider services={services}>{children}</ServicesProvider>
    ),
  });
}

export async function pressButton(name: string): Promise<void> {
  const button = await screen.findByRole('button', { name, disabled: false });
  await act(async () => fireEvent.press(button));
}

export async function typeText(label: string, text: string): Promise<void> {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
}
