import type { ReactElement, ReactNode } from 'react';

import { createSignatureDiagram } from '../../services/report/signature';
import { Drawing } from '../diagram/Drawing';
import { Divider, Panel } from '../ui/Panel';

const MAX_SIGNATURE_HEIGHT = 110;

export function SignaturePanel({
  signatureSvg,
  children,
}: {
  signatureSvg: string;
  children: ReactNode;
}): ReactElement {
  return (
    <Panel>
      <Drawing diagram={createSignatureDiagram(signatureSvg)} maxHeight={MAX_SIGNATURE_HEIGHT} />
      <Divider />
      {children}
    </Panel>
  );
}
