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

/** The file's own rows, and what the first and the last of them mean under each answer. */
export function ConventionAnswers({
  statement,
  question,
  onAnswer,
}: ConventionAnswersProps): ReactNode {
  const { topic, examples } = question;
  const cells = [...new Set([examples[0], examples.at(-1)])].flatMap(
    (example) => example?.cell ?? [],
  );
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
            subtitle={cells.map((cell) => `${cell} is ${describeReading(cell, value)}`).join('\n')}
            isMultiline
            hasChevron
            onPress={() => onAnswer({ [topic]: value })}
          />
        ))}
      </Stack>
    </>
  );
}
