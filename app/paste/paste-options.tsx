import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Notice } from '@/components/notice';
import { OptionSelector } from '@/components/option-selector';
import { PickerField } from '@/components/picker-field';
import { RowGroup } from '@/components/row-group';
import { SwitchItem } from '@/components/switch-item';
import { SPACING } from '@/constants/theme';
import { resolvePastedTee } from '@/lib/calculation/paste-preview';
import { MISSING_TEE_MESSAGE } from '@/lib/calculation/validate-draft';
import type { Mode } from '@/lib/data/schemas/draft';
import { getTeeLabel, getTeeOptions } from '@/lib/text/labels';
import { formatCount } from '@/lib/text/numbers';

import type { PastedList } from './use-pasted-list';

/** The questions that a pasted list raises. */
export function PasteOptions({ list, mode }: { list: PastedList; mode: Mode }): ReactElement {
  const { tees, teeAnswers, teeQuestions, targetMode, existingPlayerCount } = list;
  const defaultTee = resolvePastedTee(null, tees, teeAnswers);
  const needsDefaultTee =
    targetMode === 'mixed' &&
    tees.length > 1 &&
    list.includedPlayers.some((player) => player.teeName === null);
  const hasOptions = teeQuestions.length > 0 || needsDefaultTee || existingPlayerCount > 0;

  return (
    <>
      {targetMode !== mode && <Notice message="This list has its own tees, so it opens in Mixed." />}
      {hasOptions && (
        <RowGroup>
          {teeQuestions.map(({ teeName, candidates }) => {
            const question = `Which tee is “${teeName}”?`;
            return (
              <View key={teeName} style={styles.question}>
                <AppText variant="controlLabel">{question}</AppText>
                <OptionSelector
                  label={question}
                  options={getTeeOptions(candidates)}
                  value={teeAnswers.get(teeName)}
                  onChange={(teeId) => list.answerTee(teeName, teeId)}
                />
              </View>
            );
          })}
          {needsDefaultTee && (
            <PickerField
              isTee
              label="Tee"
              placeholder={MISSING_TEE_MESSAGE}
              options={getTeeOptions(tees)}
              value={defaultTee?.id}
              valueText={defaultTee && getTeeLabel(defaultTee)}
              detail="For players listed without one"
              onChange={(teeId) => list.answerTee(null, teeId)}
            />
          )}
          {existingPlayerCount > 0 && (
            <SwitchItem
              title="Replace current players"
              detail={`${formatCount(existingPlayerCount, 'player')} already entered`}
              value={list.shouldReplace}
              onChange={list.setShouldReplace}
            />
          )}
        </RowGroup>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  question: { gap: SPACING.sm, paddingVertical: SPACING.md },
});
