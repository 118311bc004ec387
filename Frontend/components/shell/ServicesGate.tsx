import { IBMPlexSans_400Regular } from '@expo-google-fonts/ibm-plex-sans/400Regular';
import { IBMPlexSans_600SemiBold } from '@expo-google-fonts/ibm-plex-sans/600SemiBold';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { type ReactElement, type ReactNode, useCallback, useEffect, useState } from 'react';

import { createServices, type DeviceServices, type Services } from '../../services/createServices';
import { StorageFailureScreen } from '../settings/StorageFailureScreen';
import { fontFamilies } from '../ui/tokens';
import { ServicesProvider } from './ServicesProvider';
import { ThemedRoot } from './ThemedRoot';

void SplashScreen.preventAutoHideAsync();

const FONTS = { [fontFamilies.regular]: IBMPlexSans_400Regular, [fontFamilies.semibold]: IBMPlexSans_600SemiBold };

/** Android mounts the root again when it recreates the activity, while the process and its database connection live on. */
const servicesByDevice = new WeakMap<DeviceServices, Promise<Services>>();

function getServices(deviceServices: DeviceServices): Promise<Services> {
  const services = servicesByDevice.get(deviceServices) ?? createServices(deviceServices);
  servicesByDevice.set(deviceServices, services);
  services.catch(() => servicesByDevice.delete(deviceServices));
  return services;
}

interface ServicesGateProps {
  deviceServices: DeviceServices;
  children: ReactNode;
}

/** Keeps the splash screen up until the fonts are loaded and the storage is open. */
export function ServicesGate({ deviceServices, children }: ServicesGateProps): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const [startup, setStartup] = useState<{ services: Services } | { error: unknown } | null>(null);
  const startServices = useCallback(
    () =>
      getServices(deviceServices).then(
        (services) => setStartup({ services }),
        (error: unknown) => setStartup({ error }),
      ),
    [deviceServices],
  );
  useEffect(() => void startServices(), [startServices]);

  const isReady = startup !== null && (areFontsLoaded || fontError !== null);
  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  if ('services' in startup) return <ServicesProvider services={startup.services}>{children}</ServicesProvider>;
  return (
    <ThemedRoot preference="system">
      <StorageFailureScreen error={startup.error} deviceServices={deviceServices} onRetry={startServices} />
    </ThemedRoot>
  );
}
