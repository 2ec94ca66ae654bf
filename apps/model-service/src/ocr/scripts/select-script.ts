import type { Recognition } from '../recognition/recognition';
import { sampleEvenly } from '../statistics';
import { hasHomoglyphWord, type ScriptFamily } from './page-evidence';
import { findLabels, isPoorlyReadText } from './relevant-regions';
import { scoreScript } from './score-script';
import { JAPANESE, type Script, SCRIPTS } from './scripts';
import type { TokenReader } from './tesseract-tokens';

type ScoredScript = { script: Script; score: number };

const SAMPLE_SIZE = 6;
const LABEL_SAMPLE_SIZE = 8;
const RESCORED_SCRIPT_COUNT = 3;
const MIN_KANA_SCORE = 0.025;
const MIN_SCORE_TO_RESCORE = 0.04;
const MIN_ACCEPTED_SCORE = 0.17;
const MIN_DECISIVE_SCORE = 0.25;
const LOCALE_SCORE = 0.03;
const OTHER_FAMILY_PENALTY = 0.15;

/** Reads a sample of the page in each plausible script. Returns null when the page is in Latin or Chinese. */
export async function selectScript(
  readTokens: TokenReader,
  recognitions: Recognition[],
  family: ScriptFamily,
  locale: string,
): Promise<Script | null> {
  const isInformative = family === 'cyrillic' || family === 'greek' ? hasHomoglyphWord : isPoorlyReadText;
  const sample = sampleEvenly(recognitions.filter(isInformative), SAMPLE_SIZE).map(({ region }) => region);
  if (family === 'latin' || sample.length === 0) {
    return null;
  }
  if (family === 'han') {
    return (await scoreScript(readTokens, JAPANESE, sample)) >= MIN_KANA_SCORE ? JAPANESE : null;
  }

  const getPrior = (script: Script): number => calculatePrior(script, family, locale);
  const plausibleScripts = SCRIPTS.filter(({ homoglyphFamily }) => family === 'other' || homoglyphFamily);
  const candidates: ScoredScript[] = [];
  for (const script of plausibleScripts.sort((first, second) => getPrior(second) - getPrior(first))) {
    const score = getPrior(script) + (await scoreScript(readTokens, script, sample));
    // Cyrillic and Greek share many capitals, so neither can win without a comparison.
    if (score >= MIN_DECISIVE_SCORE && !script.homoglyphFamily) {
      return script;
    }
    candidates.push({ script, score });
  }

  // The labels of the last amounts are the likeliest to contain a keyword.
  const labels = findLabels(recognitions)
    .slice(-LABEL_SAMPLE_SIZE)
    .map(({ region }) => region);
  const largerSample = [...new Set([...sample, ...labels])];
  const rescoredCandidates = await Promise.all(
    rankScripts(candidates, MIN_SCORE_TO_RESCORE)
      .slice(0, RESCORED_SCRIPT_COUNT)
      .map(async ({ script }) => ({
        script,
        score: getPrior(script) + (await scoreScript(readTokens, script, largerSample)),
      })),
  );
  return rankScripts(rescoredCandidates, MIN_ACCEPTED_SCORE)[0]?.script ?? null;
}

function calculatePrior({ locales, homoglyphFamily }: Script, family: ScriptFamily, locale: string): number {
  const isDeviceLanguage = locales.includes(locale.split('-')[0] ?? '');
  const contradictsFamily = family !== 'other' && homoglyphFamily !== family;
  return (isDeviceLanguage ? LOCALE_SCORE : 0) - (contradictsFamily ? OTHER_FAMILY_PENALTY : 0);
}

function rankScripts(candidates: ScoredScript[], minScore: number): ScoredScript[] {
  return candidates.filter(({ score }) => score >= minScore).sort((first, second) => second.score - first.score);
}
