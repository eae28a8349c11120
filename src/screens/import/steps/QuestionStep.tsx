import type { ImportChoices, ImportDraft } from '@waypurse/domain/imports/draft';
import { findMissingRole } from '@waypurse/domain/statements/readStatement';
import type { ReactNode } from 'react';

import { Button } from '@/components/controls/Button';
import { listCurrencyOptions } from '@/components/fields/CurrencyField';
import { openOptionSheet } from '@/components/overlays/OptionSheet';
import { openSheet } from '@/components/overlays/overlayStore';
import { ListRow } from '@/components/rows/ListRow';
import { RowGroup } from '@/components/rows/RowGroup';

import { CONVENTION_QUESTIONS } from '../labels';
import { ColumnsSheet } from '../sheets/ColumnsSheet';
import type { ImportFlow } from '../useImportFlow';
import { ConventionAnswers } from './ConventionAnswers';
import { StepScreen } from './StepScreen';

/** Asks the first thing that keeps `draft` from having a plan. */
export function QuestionStep({ flow, draft }: { flow: ImportFlow; draft: ImportDraft }): ReactNode {
  const { file, choices, statement } = draft;
  const screen = { flow, fileName: file.name };
  const missingRole = findMissingRole(statement.columns);
  const [question] = statement.questions;

  function applyAnswer(answer: Partial<ImportChoices>): void {
    flow.applyChoices(file, { ...choices, ...answer });
  }

  if (missingRole) {
    return (
      <StepScreen
        {...screen}
        question={`Which column has the ${missingRole}?`}
        explanation="The file doesn’t make it clear. Waypurse remembers your answer for this account."
      >
        <Button
          label="Choose columns"
          onPress={() => openSheet(ColumnsSheet, { statement, onChange: applyAnswer })}
        />
      </StepScreen>
    );
  }
  if (question) {
    return (
      <StepScreen
        {...screen}
        question={CONVENTION_QUESTIONS[question.topic]}
        explanation="These rows can be read in more than one way."
      >
        <ConventionAnswers statement={statement} question={question} onAnswer={applyAnswer} />
      </StepScreen>
    );
  }

  const options = listCurrencyOptions(null);
  const selectCurrency = (currency: string): void => applyAnswer({ currency });
  return (
    <StepScreen
      {...screen}
      question="Which currency is this file in?"
      explanation="Its amounts have a symbol that several currencies share."
    >
      <RowGroup>
        {options
          .filter(({ value }) => statement.currencyCandidates.includes(value))
          .map(({ value, label, caption }) => (
            <ListRow
              key={value}
              title={label}
              subtitle={caption}
              hasChevron
              onPress={() => selectCurrency(value)}
            />
          ))}
        <ListRow
          title="Another currency"
          hasChevron
          onPress={() => openOptionSheet({ title: 'Currency', options, onSelect: selectCurrency })}
        />
      </RowGroup>
    </StepScreen>
  );
}
