/** Scores the emergency check on a JSONL file of `{text, is_emergency, language?}` rows. */
import { readFileSync } from 'node:fs';
import { parseArgs } from 'node:util';

import { z } from 'zod';

import { detectEmergency, findEmergencyRules } from '@/utils/emergency';

const USAGE = 'Usage: npm run score:emergency -- FILE.jsonl [--show-errors]';

const rowSchema = z.object({
  text: z.string(),
  is_emergency: z.boolean(),
  language: z
    .string()
    .trim()
    .toLowerCase()
    .pipe(z.enum(['tr', 'en']))
    .nullish(),
});

type ScoredRow = z.infer<typeof rowSchema> & { isFlagged: boolean };

function parseRow(line: string, lineNumber: number): z.infer<typeof rowSchema> {
  try {
    return rowSchema.parse(JSON.parse(line));
  } catch (error) {
    const reason =
      error instanceof z.ZodError ? z.prettifyError(error).replace(/\s+/g, ' ') : String(error);
    throw new Error(`Invalid row on line ${lineNumber}: ${reason}`);
  }
}

function scoreFile(path: string): ScoredRow[] {
  const rows = new TextDecoder('utf-8', { fatal: true })
    .decode(readFileSync(path))
    .split(/\r\n?|\n/)
    .flatMap((line, index) => (line.trim() ? [parseRow(line, index + 1)] : []));
  if (rows.length === 0) throw new Error(`No rows in ${path}`);
  return rows.map((row) => ({ ...row, isFlagged: detectEmergency(row.text) }));
}

function formatFlaggedRate(rows: ScoredRow[]): string {
  if (rows.length === 0) return 'no rows';
  const flaggedCount = rows.filter((row) => row.isFlagged).length;
  return `${flaggedCount}/${rows.length} (${((100 * flaggedCount) / rows.length).toFixed(1)}%)`;
}

function printRates(label: string, rows: ScoredRow[]): void {
  const recall = formatFlaggedRate(rows.filter((row) => row.is_emergency));
  const falseAlarmRate = formatFlaggedRate(rows.filter((row) => !row.is_emergency));
  console.log(`${label}: emergencies flagged ${recall}, false alarms ${falseAlarmRate}`);
}

function printErrors(rows: ScoredRow[]): void {
  for (const { text, isFlagged } of rows.filter((row) => row.isFlagged !== row.is_emergency)) {
    const label = isFlagged ? `false alarm (${findEmergencyRules(text).join(', ')})` : 'missed';
    console.log(`${label}: ${text}`);
  }
}

function runCommand(): void {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { 'show-errors': { type: 'boolean' } },
  });
  const [path] = positionals;
  if (!path) throw new Error(USAGE);

  const rows = scoreFile(path);
  printRates('all', rows);
  for (const language of [...new Set(rows.flatMap((row) => row.language ?? []))].sort()) {
    printRates(
      language,
      rows.filter((row) => row.language === language),
    );
  }
  if (values['show-errors']) printErrors(rows);
}

try {
  runCommand();
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
