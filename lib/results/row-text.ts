import { CATEGORY_LABELS, joinParts } from '@/lib/text/labels';
import {
  formatCh,
  formatCount,
  formatIndex,
  formatNumber,
  formatPlusHandicap,
  formatSigned,
} from '@/lib/text/numbers';

import type { Report, ReportMember, ReportRow } from './report';

export function describeCh(member: ReportMember, { settings }: Report): string {
  return `CH ${formatCh(member.ch, settings.roundCh)}${settings.roundCh ? ' rounded' : ''}`;
}

/** Prints 6.3 or 6.25, and 6.0 rather than 6. */
export function formatHalfIndex(halfIndex: number): string {
  return formatNumber(halfIndex, 2).replace(/0$/, '');
}

export function describeHalfIndex({ steps }: ReportMember): string | null {
  return steps.halfIndex === null ? null : `Half ${formatHalfIndex(steps.halfIndex)}`;
}

export function describeAdjustment(member: ReportMember, { calculation }: Report): string | null {
  return calculation.mode === 'mixed' ? `adj ${formatSigned(member.adjustment)}` : null;
}

export function describeTeamAdjustment(row: ReportRow, { calculation }: Report): string | null {
  if (calculation.mode === 'single') return null;
  if (row.ph === row.phBeforeAdj) return 'No adjustment';
  return `${formatNumber(row.phBeforeAdj)}, and ${formatSigned(row.ph - row.phBeforeAdj)} for mixed tees`;
}

export function describeMatchStrokes({ matchStrokes }: ReportRow): string | null {
  if (matchStrokes === null) return null;
  return matchStrokes === 0 ? 'no strokes' : `receives ${formatCount(matchStrokes, 'stroke')}`;
}

function getMemberAccessibilityLabel(member: ReportMember, { calculation, settings }: Report): string {
  const { handicapIndex, tee, steps } = member;
  const isMixed = calculation.mode === 'mixed';
  return joinParts(
    [
      `index ${formatPlusHandicap(handicapIndex) ?? formatIndex(handicapIndex)}`,
      steps.halfIndex !== null && `half index ${formatHalfIndex(steps.halfIndex)}`,
      isMixed && `${tee.name} tee (${CATEGORY_LABELS[tee.category]})`,
      `Course Handicap ${formatCh(member.ch, settings.roundCh)}`,
      isMixed && `adjustment ${formatSigned(member.adjustment)}`,
    ],
    ', ',
  );
}

/** The row as one sentence for a screen reader, with the result first and no abbreviations. */
export function getRowAccessibilityLabel(row: ReportRow, report: Report): string {
  const result = `${row.name} has Playing Handicap ${formatPlusHandicap(row.ph) ?? row.ph}`;
  const members = row.members.map((member) =>
    joinParts([report.isSharedBall && member.name, getMemberAccessibilityLabel(member, report)], ', '),
  );
  return `${joinParts([result, describeMatchStrokes(row)], ' and ')}, from ${members.join('; ')}.`;
}
