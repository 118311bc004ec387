import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Info from 'lucide-react-native/icons/info';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';

import { useSession } from '../../hooks/useSession';
import { useLengthUnit } from '../../hooks/useSettings';
import { assessMeasurement, type MeasurementAssessment } from '../../services/capture/measurementAssessment';
import type { Measurement } from '../../services/domain';
import { explainVerdict, qualityText } from '../../services/i18n/measurementQuality';
import { Column, Row } from '../ui/Flex';
import { Icon, type IconGlyph } from '../ui/Icon';
import { Text } from '../ui/Text';

const VERDICT_ICONS: Partial<Record<MeasurementAssessment['verdict'], IconGlyph>> = {
  good: ShieldCheck,
  rough: Info,
  unrated: Info,
};

export function QualityNote({
  icon,
  title,
  message,
}: {
  icon: IconGlyph;
  title: string;
  message: string;
}): ReactElement {
  return (
    <Row align="flex-start">
      <Icon glyph={icon} color="textMuted" size={20} />
      <Column gap="none" isFlexible>
        <Text variant="label">{title}</Text>
        <Text variant="caption" color="textMuted">
          {message}
        </Text>
      </Column>
    </Row>
  );
}

/** The verdict on `measurement` and its reason, followed by `details`. */
export function MeasurementNote({
  measurement,
  details = [],
}: {
  measurement: Measurement;
  details?: readonly string[];
}): ReactElement {
  const assessment = assessMeasurement(useSession().session, measurement);
  const message = [explainVerdict(assessment, useLengthUnit()), ...details].filter(Boolean).join(' ');
  return (
    <QualityNote
      icon={VERDICT_ICONS[assessment.verdict] ?? CircleQuestionMark}
      title={qualityText.verdict[assessment.verdict]}
      message={message}
    />
  );
}
