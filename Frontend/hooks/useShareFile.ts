import { type RefObject, useRef } from 'react';
import { Platform, type View } from 'react-native';

import type { ShareAnchor, ShareRequest } from '../services/device/shareTarget';
import { useServices } from './useServices';

export interface SharedFile {
  fileName: string;
  mimeType: string;
  bytes: Uint8Array;
}

interface FileSharing {
  /** Goes on the control that shares; an iPad points its popover at it. */
  anchorRef: RefObject<View | null>;
  /** Return the promise from `onPress`: Android rejects a second call while one is pending. */
  shareFile: (file: SharedFile) => Promise<void>;
  /** Shares a file that is already written. */
  shareStoredFile: (file: Omit<ShareRequest, 'anchor'>) => Promise<void>;
  sharePdf: (fileName: string, html: string) => Promise<void>;
}

function measureAnchor(view: View | null): Promise<ShareAnchor | undefined> {
  return new Promise((resolve) => {
    if (!view || Platform.OS !== 'ios' || !Platform.isPad) resolve(undefined);
    else view.measureInWindow((x, y, width, height) => resolve({ x, y, width, height }));
  });
}

/** Opens the system share sheet from one control. */
export function useShareFile(): FileSharing {
  const { storage, pdfRenderer, shareTarget } = useServices();
  const anchorRef = useRef<View>(null);

  async function shareStoredFile(file: Omit<ShareRequest, 'anchor'>): Promise<void> {
    await shareTarget.shareFile({ ...file, anchor: await measureAnchor(anchorRef.current) });
  }

  async function shareFile({ fileName, mimeType, bytes }: SharedFile): Promise<void> {
    await shareStoredFile({ uri: await storage.writeExportFile(fileName, bytes), fileName, mimeType });
  }

  async function sharePdf(fileName: string, html: string): Promise<void> {
    await shareFile({ fileName, mimeType: 'application/pdf', bytes: await pdfRenderer.renderPdf(html) });
  }

  return { anchorRef, shareFile, shareStoredFile, sharePdf };
}
