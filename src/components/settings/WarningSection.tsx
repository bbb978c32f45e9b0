import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Button } from '@/components/common/Button';
import { ListGroup } from '@/components/common/ListGroup';
import { Note } from '@/components/common/Note';
import { Section } from '@/components/common/Section';
import { useServices, useStores } from '@/hooks/appContext';
import { playCue } from '@/stores/ride/playCue';

import { ToggleRow } from './ToggleRow';

export function WarningSection(): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const { settings, dialogs } = useStores();
  const isSoundOn = useStore(settings, (state) => state.soundOn);
  const isVibrationOn = useStore(settings, (state) => state.vibrateOn);
  const isWarningOff = !isSoundOn && !isVibrationOn;

  async function testWarning(): Promise<void> {
    if (await playCue(services, settings.getState(), 'overspeed')) return;
    await dialogs.inform({
      title: t('settings.soundFailed.title'),
      message: t('settings.soundFailed.message'),
    });
  }

  return (
    <Section title={t('settings.sections.warning')}>
      <ListGroup>
        <ToggleRow
          label={t('settings.sound')}
          icon="volume-high"
          isOn={isSoundOn}
          onChange={(soundOn) => settings.update({ soundOn })}
        />
        <ToggleRow
          label={t('settings.vibration')}
          icon="pulse"
          isOn={isVibrationOn}
          onChange={(vibrateOn) => settings.update({ vibrateOn })}
        />
      </ListGroup>
      <Button
        label={t('settings.testWarning')}
        icon="notifications"
        variant="outline"
        isDisabled={isWarningOff}
        onPress={testWarning}
      />
      {isWarningOff && <Note icon="warning-outline" text={t('settings.warningOff')} />}
      <Note text={t('settings.alarmUnaffected')} />
    </Section>
  );
}
