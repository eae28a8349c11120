/** Runs the statement reader and the import planner on text, without pauses. */
import { randomUUID } from 'node:crypto';

import { buildImportChanges } from '@waypurse/domain/imports/changes';
import { prepareDraft } from '@waypurse/domain/imports/draft';
import { NO_EDITS } from '@waypurse/domain/imports/review';
import { readStatement } from '@waypurse/domain/statements/readStatement';
import { readTable } from '@waypurse/domain/statements/readTable';

import { runSteps } from '../../dev/runSteps';
import { applyChanges } from './ledger';

/** `content` is bytes, text, or an array of lines. */
export function parseTable(content) {
  return runSteps(readTable(Buffer.from(Array.isArray(content) ? content.join('\n') : content)));
}

export function parseStatement(content, layout?) {
  return runSteps(readStatement(parseTable(content), layout));
}

/** The rows' amounts in major units. It throws if the file leaves a question open. */
export function parseAmounts(content, layout?) {
  const { rows, questions } = parseStatement(content, layout);
  if (questions.length > 0) throw new Error(`Unexpected question: ${questions[0].topic}`);
  return rows.map(({ amount }) => amount / 10_000);
}

export function buildDraft(ledger, content, choices = {}) {
  const file = { name: 'statement.csv', table: parseTable(content) };
  return runSteps(prepareDraft(ledger, file, { accountName: 'Current', ...choices }, '2027-01-08'));
}

export function buildChanges(ledger, draft, edits = NO_EDITS) {
  return runSteps(buildImportChanges(ledger, draft, edits, randomUUID()));
}

/** The ledger after `content` is imported with the rows that start ticked. */
export function importStatement(ledger, content, choices?) {
  return applyChanges(ledger, buildChanges(ledger, buildDraft(ledger, content, choices)));
}
