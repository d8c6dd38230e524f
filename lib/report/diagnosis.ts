import { type Change, changeFor, type ChangeName } from '@/lib/report/changes';
import { cluesIn } from '@/lib/report/clues';
import { fateCounts } from '@/lib/report/egg-fates';
import type { Evidence } from '@/lib/report/evidence';
import { type Finding, findingFor } from '@/lib/report/findings';
import { type StageLoss, stageLosses } from '@/lib/report/stages';
import { SMALL_CLUTCH, type Verdict, verdictOn } from '@/lib/report/verdict';
import type { Format } from '@/lib/units/format';

const MOST_CHANGES = 3;

export interface Diagnosis {
  heading: string;
  verdict: Verdict;
  /** Empty when every egg hatched. */
  stages: StageLoss[];
  /** Says how far the usual bands can be trusted for this bird. */
  bandsNote: string;
  findings: Finding[];
  changes: Change[];
  /** What could not be told, and why. */
  limits: string[];
}

interface Gap {
  text: string;
  change?: ChangeName;
}

function bandsNote({ batch: { bird } }: Evidence): string {
  if (bird.group === 'ratite') {
    return 'Ratites lose more eggs than poultry. As a rule of thumb, a stage stands out when it takes more than a quarter.';
  }
  return bird.group === 'chicken'
    ? 'The usual ranges are rules of thumb.'
    : 'The usual ranges are rules of thumb for chickens, so only a rough guide for this bird.';
}

function findingsIn(
  evidence: Evidence,
  stages: StageLoss[],
  verdict: Verdict,
  format: Format,
): Finding[] {
  const clues = cluesIn(evidence, format);
  const findings = stages
    .filter(({ standing }) => standing === 'high')
    .sort((a, b) => b.excess - a.excess)
    .map((stage) => findingFor(stage, clues, evidence, format))
    .map((finding, index, all) =>
      finding.evidence.join() === all[index - 1]?.evidence.join() && finding.changes.length > 0
        ? { ...finding, evidence: ['The signs above could explain these too.'] }
        : finding,
    );
  if (findings.length > 0 || verdict.grade === 'good') return findings;

  // A fault in the records is worth knowing even when no one stage lost enough to stand out.
  const counts = fateCounts(evidence.batch);
  const loose = clues.filter((clue) =>
    clue.stages.some((stage) => counts[stage] + counts.unaccounted > 0),
  );
  if (loose.length === 0) return [];
  return [
    {
      title: 'Worth a look',
      causes: 'No one stage stands out, but this may have played a part.',
      evidence: loose.map(({ text }) => text),
      changes: loose.map(({ change }) => change),
      guesses: [],
    },
  ];
}

/** What cannot be told, each with the habit that would make it clear next time. */
function gapsIn(
  { batch, climate }: Evidence,
  { grade }: Verdict,
  findings: Finding[],
  format: Format,
): Gap[] {
  const { clear, hatched, unaccounted } = fateCounts(batch);
  const fertileLost = batch.eggsSet - clear - hatched;
  const mostlyUnknown = unaccounted > 0 && unaccounted >= fertileLost / 3;
  const incubationInDoubt = fertileLost > (batch.eggsSet - clear) / 5;
  const gaps: Gap[] = [];
  if (grade === 'poor' && findings.length === 0 && !mostlyUnknown) {
    gaps.push({
      text: 'No one stage stands out: there are too few eggs to tell a cause from bad luck.',
    });
  }
  if (grade !== 'tooFew' && findings.length > 0 && batch.eggsSet < SMALL_CLUTCH) {
    gaps.push({
      text: `With only ${batch.eggsSet} eggs, take this as a hint and see whether it happens again.`,
    });
  }
  if (unaccounted > 0) {
    gaps.push({
      text: `No stage was recorded for ${format.counted(unaccounted, 'egg')}, so the losses by stage are understated.`,
      change: grade !== 'good' && mostlyUnknown ? 'openEggs' : undefined,
    });
  }
  if (
    grade !== 'good' &&
    incubationInDoubt &&
    !climate.term.temperature.some(({ telling }) => telling)
  ) {
    gaps.push({
      text: 'There are too few readings to tell how well the incubator held its temperature.',
      change: 'logReadings',
    });
  }
  return gaps;
}

/** Weighs a hatch's losses against its own records. The screen and the PDF both show this. */
export function diagnose(evidence: Evidence, format: Format): Diagnosis {
  const { batch } = evidence;
  const stages = batch.outcome.hatched < batch.eggsSet ? stageLosses(batch) : [];
  const verdict = verdictOn(batch, stages, format);
  const good = verdict.grade === 'good';
  const findings = findingsIn(evidence, stages, verdict, format);
  const gaps = gapsIn(evidence, verdict, findings, format);

  const changes = [
    ...findings.flatMap((finding) => finding.changes),
    ...findings.flatMap(({ guesses }) => guesses.slice(0, 1)),
    ...gaps.flatMap(({ change }) => change ?? []),
    ...(good ? [] : findings.flatMap(({ guesses }) => guesses.slice(1))),
  ]
    .map((name) => changeFor(name, batch, format))
    .filter((change, index, all) => all.findIndex(({ topic }) => topic === change.topic) === index)
    .slice(0, MOST_CHANGES);

  const wentWrong = verdict.grade === 'poor' || (!good && findings.length > 0);
  return {
    heading: wentWrong ? 'What went wrong' : 'How it went',
    verdict,
    stages,
    bandsNote: bandsNote(evidence),
    findings,
    changes,
    limits: gaps.map(({ text }) => text),
  };
}
