import { describeReading } from '@waypurse/domain/statements/describeReading';
import type { Conventions, Question, Statement } from '@waypurse/domain/statements/statement';
import type { ReactNode } from 'react';

import { Card } from '@/components/layout/Card';
import { Inline, Stack } from '@/components/layout/Stack';
import { CardRow } from '@/components/rows/CardRow';
import { Text } from '@/components/Text';

import { listConventionOptions } from '../labels';

interface ConventionAnswersProps {
  statement: Statement;
  question: Question;
  onAnswer(answer: Conventions): void;
}

/** The file's own rows, and what the first of them means under each answer. */
export function ConventionAnswers({
  statement,
  question,
  onAnswer,
}: ConventionAnswersProps): ReactNode {
  const { topic, examples } = question;
  const firstCell = examples[0]?.cell ?? '';
  return (
    <>
      <Card>
        <Text variant="label">In your file</Text>
        {examples.map(({ party, cell }, index) => (
          <Inline key={index}>
            <Stack fill>
              <Text numberOfLines={1}>{party}</Text>
            </Stack>
            <Text variant="rowAmount">{cell}</Text>
          </Inline>
        ))}
      </Card>
      <Stack gap="sm">
        {listConventionOptions(statement, topic).map(({ value, label }) => (
          <CardRow
            key={value}
            title={label}
            subtitle={`${firstCell} is ${describeReading(firstCell, value)}`}
            isMultiline
            hasChevron
            onPress={() => onAnswer({ [topic]: value })}
          />
        ))}
      </Stack>
    </>
  );
}
