import type { ShareTarget } from '../../Frontend/services/device/shareTarget';

/** Stands in for the share sheet with a browser download. */
export function createBrowserShareTarget(): ShareTarget {
  return {
    async shareFile({ uri, fileName }) {
      Object.assign(document.createElement('a'), { href: uri, download: fileName }).click();
    },
  };
}
