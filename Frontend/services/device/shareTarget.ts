import { shareAsync } from 'expo-sharing';

/** Window rectangle of the control that opened the share sheet; an iPad points its popover at it. */
export interface ShareAnchor {
  x: number;
  y: number;
  width: number;
  height: number;
}

export interface ShareRequest {
  /** URI of a file whose name is `fileName`: the share sheet has no name option. */
  uri: string;
  fileName: string;
  mimeType: string;
  anchor?: ShareAnchor;
}

export interface ShareTarget {
  /** Resolves in the same way whether the user sends the file or cancels. */
  shareFile: (request: ShareRequest) => Promise<void>;
}

export function createNativeShareTarget(): ShareTarget {
  return {
    shareFile: ({ uri, fileName, mimeType, anchor }) => shareAsync(uri, { mimeType, dialogTitle: fileName, anchor }),
  };
}
