import type { ReactElement } from 'react';

import { useAppStore, useDraftActions } from '@/app/app-context';
import { PickerField } from '@/components/picker-field';
import type { Tee } from '@/lib/data/schemas/course';
import { selectScoringTee } from '@/lib/handicap';
import { getTeeLabel, getTeeOptions } from '@/lib/text/labels';

const EFFECT_BY_TEAM_METHOD = {
  average: 'Sets the card, not the handicaps',
  adjustCh: 'Handicaps are moved to this tee',
};

/** `teesInUse` must not be empty. */
export function ScoringTeeField({ teesInUse }: { teesInUse: Tee[] }): ReactElement {
  const { updateDraft } = useDraftActions();
  const teamMethod = useAppStore('settings', (state) => state.settings.teamMethod);
  const tee = useAppStore('calculation', (state) => selectScoringTee(teesInUse, state.draft.scoringTeeId));

  return (
    <PickerField
      isTee
      label="Scoring tee"
      options={getTeeOptions(teesInUse)}
      value={tee.id}
      valueText={getTeeLabel(tee)}
      detail={EFFECT_BY_TEAM_METHOD[teamMethod]}
      onChange={(scoringTeeId) => updateDraft({ scoringTeeId })}
    />
  );
}
