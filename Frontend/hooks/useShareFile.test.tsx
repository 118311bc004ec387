import { renderHook } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { ServicesContext } from './useServices';
import { useShareFile } from './useShareFile';

test('a PDF is shared from a file of its own name, anchored to the control on an iPad', async () => {
  const isIos = Platform.OS === 'ios';
  if (isIos) jest.spyOn(Platform, 'isPad', 'get').mockReturnValue(true);
  const bytes = Uint8Array.of(1, 2);
  const services = {
    pdfRenderer: { renderPdf: jest.fn(async () => bytes) },
    storage: { writeExportFile: jest.fn(async (fileName) => `file:///exports/${fileName}`) },
    shareTarget: { shareFile: jest.fn() },
  };
  const { result } = renderHook(useShareFile, {
    wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
  });
  result.current.anchorRef.current = { measureInWindow: (callback) => callback(10, 20, 300, 56) };

  await result.current.sharePdf('Report.pdf', '<html></html>');

  expect(services.storage.writeExportFile).toHaveBeenCalledWith('Report.pdf', bytes);
  expect(services.shareTarget.shareFile).toHaveBeenCalledWith({
    uri: 'file:///exports/Report.pdf',
    fileName: 'Report.pdf',
    mimeType: 'application/pdf',
    anchor: isIos ? { x: 10, y: 20, width: 300, height: 56 } : undefined,
  });
});
