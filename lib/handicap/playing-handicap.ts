import { applyAllowance, type AppliedAllowance } from './allowance';
import { convertToUnits, divideHalfUp, roundToStrokes, sumValues } from './arithmetic';

export type MemberHandicap = {
  chUnits: number;
  /** The baseline of the member's tee minus the reference baseline. */
  teeOffsetUnits: number;
};

/** The arrays are in member order. */
export type PlayingHandicap = AppliedAllowance & {
  allowanceBaseUnits: number[];
  memberAdjustmentUnits: number[];
  phBeforeAdj: number;
  meanAdjustment: number;
  adjustment: number;
  ph: number;
};

/**
 * Own-ball formats and the `average` team method: round the Playing Handicap, then add the rounded mean of
 * the members' whole-stroke adjustments. For one member, that mean is the member's own adjustment.
 */
export function adjustAfterAllowance(
  members: MemberHandicap[],
  allowance: readonly number[],
): PlayingHandicap {
  const allowanceBaseUnits = members.map((member) => member.chUnits);
  const applied = applyAllowance(allowanceBaseUnits, allowance);
  const phBeforeAdj = roundToStrokes(applied.totalUnits);

  const memberAdjustments = members.map((member) => roundToStrokes(member.teeOffsetUnits));
  const adjustmentTotal = sumValues(memberAdjustments);
  const adjustment = divideHalfUp(adjustmentTotal, members.length);

  return {
    ...applied,
    allowanceBaseUnits,
    memberAdjustmentUnits: memberAdjustments.map(convertToUnits),
    phBeforeAdj,
    meanAdjustment: adjustmentTotal / members.length,
    adjustment,
    ph: phBeforeAdj + adjustment,
  };
}

/** The `adjustCh` team method: move each Course Handicap to the scoring tee, apply the allowance, round once. */
export function adjustBeforeAllowance(
  members: MemberHandicap[],
  allowance: readonly number[],
): PlayingHandicap {
  const allowanceBaseUnits = members.map((member) => member.chUnits + member.teeOffsetUnits);
  const applied = applyAllowance(allowanceBaseUnits, allowance);
  const unadjustedChUnits = members.map((member) => member.chUnits);

  return {
    ...applied,
    allowanceBaseUnits,
    memberAdjustmentUnits: members.map((member) => member.teeOffsetUnits),
    phBeforeAdj: roundToStrokes(applyAllowance(unadjustedChUnits, allowance).totalUnits),
    meanAdjustment: 0,
    adjustment: 0,
    ph: roundToStrokes(applied.totalUnits),
  };
}
