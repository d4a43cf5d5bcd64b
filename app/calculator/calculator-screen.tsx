import type { ReactElement } from 'react';

import { useAppStore } from '@/app/app-context';
import type { CalculatorScreenProps } from '@/app/navigation/routes';
import { TrialChip } from '@/app/paywall/trial-chip';
import { ScreenTitle } from '@/components/screen-title';

import { CalculateBar } from './calculate-bar';
import { FirstLaunch } from './first-launch';
import { PlayerList } from './player-list';
import { PlayerListActions } from './player-list-actions';
import { RoundSetup } from './round-setup';

const HEADINGS = {
  single: { caption: 'Everyone on one tee', title: 'Single' },
  mixed: { caption: 'Different tees', title: 'Mixed' },
};

export function CalculatorScreen({ route }: CalculatorScreenProps<'Calculator'>): ReactElement {
  const { mode } = route.params;
  const hasCourses = useAppStore('courses', (state) => state.courses.length > 0);
  if (!hasCourses) return <FirstLaunch />;

  return (
    <>
      <PlayerList
        mode={mode}
        header={
          <>
            <ScreenTitle {...HEADINGS[mode]} accessory={<TrialChip />} />
            <RoundSetup mode={mode} />
          </>
        }
        footer={<PlayerListActions mode={mode} />}
      />
      <CalculateBar mode={mode} />
    </>
  );
}
