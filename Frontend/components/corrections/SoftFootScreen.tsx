import { router } from 'expo-router';
import Crosshair from 'lucide-react-native/icons/crosshair';
import { type ReactElement, useState } from 'react';

import { useSession } from '../../hooks/useSession';
import { useSettings } from '../../hooks/useSettings';
import { classifySoftFoot, isFootSoft, mergeFootValues, selectSoftFootShims } from '../../services/alignment';
import { createSoftFootForm, listSoftFootFixEvents, type SoftFootInput } from '../../services/corrections/softFootForm';
import { FEET, type Foot } from '../../services/domain';
import { commonText } from '../../services/i18n/common';
import { toolsText } from '../../services/i18n/corrections';
import { describeShims } from '../../services/i18n/shims';
import { softFootText } from '../../services/i18n/softFoot';
import { DemoTrainer } from '../demo/DemoTrainer';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { ListRow } from '../ui/ListRow';
import { PanelList, Section } from '../ui/Panel';
import { FeetDiagram } from './FeetDiagram';
import { LockoutReminder } from './LockoutReminder';
import { SoftFootShims } from './SoftFootShims';
import { FieldRow, ToolField } from './ToolField';
import { TOOLS } from './tools';
import { ToolScreen } from './ToolScreen';
import { useToolForm } from './useToolForm';

export function SoftFootScreen(): ReactElement {
  const { session, dispatchEvent } = useSession();
  const { lengthUnit: unit, shimSets } = useSettings();
  const { correctionSetup: setup, correctionLog: log } = session;
  const [form] = useState(() => createSoftFootForm({ setup, log }, unit));
  const { control, texts, value, setText, resetTexts, submitForm } = useToolForm(form);
  const [focusedFoot, setFocusedFoot] = useState<Foot>();

  const input = value ?? { gapsMm: log.footGapsMm, limitMm: setup.softFootLimitMm };
  const { gapsMm, limitMm } = input;
  const valuesMm = mergeFootValues(log.footLiftsMm, gapsMm);
  const pattern = classifySoftFoot(valuesMm, limitMm);
  const activeFoot = focusedFoot ?? FEET.find((foot) => isFootSoft(valuesMm[foot], limitMm));
  const trainerFoot = activeFoot ?? FEET[0];
  const uncheckedFix = log.softFootFixes.findLast(({ foot }) => valuesMm[foot] === undefined);
  const fixes = FEET.filter((foot) => value !== null && isFootSoft(gapsMm[foot], limitMm))
    .map((foot) => ({ foot, sizesMm: selectSoftFootShims(gapsMm[foot] ?? 0, shimSets[unit]) }))
    .filter(({ sizesMm }) => sizesMm.length > 0);

  const saveInput = (entered: SoftFootInput): Promise<void> =>
    dispatchEvent({
      type: 'correctionDataChanged',
      setup: { softFootLimitMm: entered.limitMm },
      log: { footGapsMm: entered.gapsMm },
    });

  async function recordFix(foot: Foot, sizesMm: number[]): Promise<void> {
    // Cleared first, so that a Save during the write cannot store the filled gap again.
    resetTexts({ ...texts, [foot]: '' });
    setFocusedFoot(foot);
    try {
      for (const event of listSoftFootFixEvents(session, input, foot, sizesMm)) await dispatchEvent(event);
    } catch (error) {
      setText(foot, texts[foot] ?? '');
      throw error;
    }
  }

  async function openKitCheck(): Promise<void> {
    if (value) {
      await saveInput(value);
      resetTexts(texts);
    }
    setFocusedFoot(undefined);
    router.push(`/alignment/${session.id}/soft-foot-check`);
  }

  // Typed gaps change the advice, so without kit values it goes below them, where it cannot shift the inputs.
  const hasKitValues = Object.keys(log.footLiftsMm).length > 0;
  const advice = pattern && (
    <Banner
      tone={pattern === 'none' ? 'ok' : 'warn'}
      title={softFootText.pattern[pattern]}
      message={softFootText.advice[pattern]}
    />
  );
  const gapFields = form.gapFields.map((field) => (
    <ToolField
      key={field.foot}
      control={control}
      field={field}
      hint={isFootSoft(log.footLiftsMm[field.foot], limitMm) ? softFootText.gaugeThisFoot : undefined}
      onFocus={() => setFocusedFoot(field.foot)}
    />
  ));

  return (
    <ToolScreen
      title={toolsText.softFoot}
      mode="form"
      aside={<FeetDiagram valuesMm={valuesMm} limitMm={limitMm} activeFoot={session.demo ? trainerFoot : activeFoot} />}
      footer={
        <>
          <DemoTrainer task="softFoot" foot={trainerFoot} />
          <Button variant="primary" label={commonText.save} onPress={() => submitForm(saveInput)} />
        </>
      }
    >
      {hasKitValues ? advice : <LockoutReminder />}
      {session.instrument === 'laser' && (
        <PanelList>
          <ListRow
            icon={Crosshair}
            title={softFootText.checkWithKit}
            subtitle={softFootText.checkWithKitHint}
            onPress={openKitCheck}
          />
        </PanelList>
      )}
      <Section title={softFootText.gapsTitle} hint={softFootText.gapsHint}>
        <FieldRow>{gapFields.slice(0, 2)}</FieldRow>
        <FieldRow>{gapFields.slice(2)}</FieldRow>
      </Section>
      {!hasKitValues && advice}
      {fixes.map(({ foot, sizesMm }) => (
        <Banner
          key={foot}
          icon={TOOLS.shims.icon}
          title={softFootText.formatFix(softFootText.foot[foot], describeShims(sizesMm, unit))}
        >
          <Button
            label={softFootText.fitted}
            accessibilityLabel={softFootText.formatFitted(softFootText.foot[foot])}
            onPress={() => recordFix(foot, sizesMm)}
          />
        </Banner>
      ))}
      {uncheckedFix && (
        <Banner
          title={softFootText.step.tighten.formatTitle(softFootText.foot[uncheckedFix.foot])}
          message={softFootText.checkAgain}
        />
      )}
      <ToolField control={control} field={form.limitField} />
      <SoftFootShims />
    </ToolScreen>
  );
}
