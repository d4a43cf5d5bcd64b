import AsyncStorage from '@react-native-async-storage/async-storage';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { useStore } from 'zustand';

import { BottomSheet, SHEET_SCROLL_STYLE } from '@/components/bottom-sheet';
import { ListItem } from '@/components/list-item';
import { PickerField } from '@/components/picker-field';
import { SwitchItem } from '@/components/switch-item';
import { formatCount } from '@/lib/text/numbers';

import { FAKE_OUTCOMES } from './billing.fake';
import { controlsStore } from './controls-store';
import { writeSampleData } from './sample-data';
import { devServices } from './services';

const OUTCOME_OPTIONS = FAKE_OUTCOMES.map((outcome) => ({ value: outcome, label: outcome }));
const CLOCK_STEP_DAYS = [1, 8, 31];

type ControlPanelProps = { onRelaunch: () => void; onClose: () => void };

export function ControlPanel({ onRelaunch, onClose }: ControlPanelProps): ReactElement {
  const { outcome, isOwned, isOffline, clockOffsetDays } = useStore(controlsStore);

  function advanceClock(dayCount: number): void {
    controlsStore.setState({ clockOffsetDays: clockOffsetDays + dayCount });
    onRelaunch();
  }

  async function resetData({ hasSampleData }: { hasSampleData: boolean }): Promise<void> {
    await AsyncStorage.clear();
    controlsStore.setState(controlsStore.getInitialState());
    if (hasSampleData) await writeSampleData(devServices);
    onRelaunch();
  }

  return (
    <BottomSheet title="Dev controls" actionLabel="Done" onDismiss={onClose}>
      <ScrollView style={SHEET_SCROLL_STYLE}>
        <PickerField
          label="Store"
          options={OUTCOME_OPTIONS}
          value={outcome}
          valueText={outcome}
          onChange={(value) => controlsStore.setState({ outcome: value })}
        />
        <SwitchItem
          title="Account owns the unlock"
          detail="On approves a pending purchase; off is a refund"
          value={isOwned}
          onChange={(value) => controlsStore.setState({ isOwned: value })}
        />
        <SwitchItem
          title="Offline"
          value={isOffline}
          onChange={(value) => controlsStore.setState({ isOffline: value })}
        />
        {CLOCK_STEP_DAYS.map((dayCount) => (
          <ListItem
            key={dayCount}
            title={`Advance the clock ${formatCount(dayCount, 'day')}`}
            onPress={() => advanceClock(dayCount)}
          />
        ))}
        <ListItem title="Relaunch" onPress={onRelaunch} />
        <ListItem title="Reset with sample data" onPress={() => resetData({ hasSampleData: true })} />
        <ListItem title="Reset to a fresh install" onPress={() => resetData({ hasSampleData: false })} />
      </ScrollView>
    </BottomSheet>
  );
}
