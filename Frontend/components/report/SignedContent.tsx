import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Report } from '../../services/domain';
import { reportText } from '../../services/i18n/report';
import { describeSignOff } from '../../services/report/jobDescription';
import { MediaImage } from '../media/MediaImage';
import { Button } from '../ui/Button';
import { Column } from '../ui/Flex';
import { Panel, Section } from '../ui/Panel';
import { Text } from '../ui/Text';
import { sizes } from '../ui/tokens';
import { useDialog } from '../ui/useDialog';
import { SignaturePanel } from './SignaturePanel';

interface SignedContentProps {
  report: Report;
  /** Called once the user has agreed to lose the signature. */
  onEdit: () => Promise<void>;
}

const styles = StyleSheet.create({ picture: { width: '100%', maxWidth: sizes.maxDialogWidth } });

/** The read-only notes, picture and signature of a signed report. */
export function SignedContent({ report, onEdit }: SignedContentProps): ReactElement {
  const { askConfirmation } = useDialog();
  const { notes, pictureUri, signatureSvg, technicianLabel } = report;

  async function requestEdit(): Promise<void> {
    const request = {
      title: reportText.editTitle,
      message: reportText.editMessage,
      confirmLabel: reportText.editConfirm,
    };
    if (await askConfirmation(request)) await onEdit();
  }

  return (
    <>
      {notes ? (
        <Section title={reportText.field.notes}>
          <Panel>
            <Text selectable>{notes}</Text>
          </Panel>
        </Section>
      ) : null}
      {pictureUri ? (
        <Section title={reportText.picture}>
          <MediaImage mediaUri={pictureUri} label={reportText.picture} style={styles.picture} />
        </Section>
      ) : null}
      <Section title={reportText.signature}>
        {signatureSvg ? (
          <SignaturePanel signatureSvg={signatureSvg}>
            <Column gap="none">
              {technicianLabel ? <Text variant="strong">{technicianLabel}</Text> : null}
              <Text variant="caption" color="textMuted">
                {describeSignOff(report)}
              </Text>
            </Column>
          </SignaturePanel>
        ) : null}
        <Button icon={Pencil} label={reportText.edit} onPress={requestEdit} />
      </Section>
    </>
  );
}
