import { groupItems } from '@/lib/collections';
import { isPresetInUse } from '@/lib/data/schemas/settings';
import { capitalize, CATEGORY_LABELS, joinParts, listTeeRatings } from '@/lib/text/labels';
import { formatIndex, formatNumber, formatPlusHandicap, formatSigned } from '@/lib/text/numbers';

import type { Report, ReportMember, ReportRow } from './report';
import { describeFormula, listFormatParts, listMethods } from './report-text';
import { describeMatchStrokes } from './row-text';
import { describeStrokeHoles } from './stroke-cards';

function buildHeader(report: Report): string[] {
  const { course } = report.calculation;
  const teeLines = report.teesInUse.map((tee) => {
    const details = [report.hasMixedTees && CATEGORY_LABELS[tee.category], ...listTeeRatings(tee)];
    return `${tee.name}: ${joinParts(details, ', ')}`;
  });
  const scoringTeeLines =
    report.hasMixedTees && report.scoringTee ? [`Scoring tee: ${report.scoringTee.name}`] : [];
  return [
    `${course.name}, ${course.holes} holes`,
    listFormatParts(report).join(', '),
    ...teeLines,
    ...scoringTeeLines,
  ];
}

function describeMember(member: ReportMember, report: Report): string {
  return `${member.name} (${joinParts([formatIndex(member.handicapIndex), report.hasMixedTees && member.tee.name], ', ')})`;
}

function describeResult(row: ReportRow): string {
  const adjustment = row.ph - row.phBeforeAdj;
  const remarks = joinParts(
    [formatPlusHandicap(row.ph), adjustment !== 0 && `includes ${formatSigned(adjustment)} for mixed tees`],
    ', ',
  );
  const ph = joinParts([`PH ${formatNumber(row.ph)}`, remarks && `(${remarks})`], ' ');
  return joinParts([ph, describeMatchStrokes(row)], ', ');
}

function buildResultSections(report: Report): string[][] {
  if (report.isSharedBall) {
    return report.rows.map((row) => [
      `${row.name}: ${describeResult(row)}`,
      ...row.members.map((member) => describeMember(member, report)),
    ]);
  }
  return [...groupItems(report.rows, (row) => row.members[0].teamName)].map(([teamName, rows]) => [
    ...(teamName ? [teamName] : []),
    ...rows.map((row) => `${describeMember(row.members[0], report)}: ${describeResult(row)}`),
  ]);
}

function buildStrokeSections({ rows, calculation }: Report): string[][] {
  const lines = rows
    .filter((row) => row.matchStrokes !== null && row.matchStrokes > 0)
    .map((row) => `${row.name}: ${describeStrokeHoles(row, calculation.course.holes)}`);
  return lines.length > 0 ? [['Where the strokes fall', ...lines]] : [];
}

/** Names the team and match methods only if one of them differs from its default. */
function buildFooter(report: Report): string[] {
  const { settings } = report;
  const hasDefaultMethods = settings.teamMethod === 'average' && settings.matchMethod === 'phDifference';
  const sentences = [
    isPresetInUse(settings) ? `${describeFormula(report)} settings` : describeFormula(report),
    ...(hasDefaultMethods ? [] : listMethods(report).map(capitalize)),
    'Worked out with Level Tee',
  ];
  return [`${sentences.join('. ')}.`];
}

export function buildShareText(report: Report): string {
  const sections = [
    buildHeader(report),
    ...buildResultSections(report),
    ...buildStrokeSections(report),
    buildFooter(report),
  ];
  return sections.map((lines) => lines.join('\n')).join('\n\n');
}
