import { listPastImports } from '@waypurse/domain/imports/changes';
import type { ReactNode } from 'react';

import { Banner } from '@/components/feedback/Banner';
import { EmptyState } from '@/components/feedback/EmptyState';
import { PanelScreen } from '@/components/layout/PanelScreen';
import { Section } from '@/components/layout/Section';
import { RowGroup } from '@/components/rows/RowGroup';
import { useLedger } from '@/data/ledger';

import type { ImportFlow } from '../useImportFlow';
import { PastImportRow } from './PastImportRow';

export function StartStep({ flow }: { flow: ImportFlow }): ReactNode {
  const pastImports = listPastImports(useLedger());
  return (
    <PanelScreen title="Import">
      {flow.failure !== null && (
        <Banner tone="negative" title="That file can’t be imported" message={flow.failure} />
      )}
      <EmptyState
        icon="bank-transfer-in"
        title="Bring your history in"
        message="Download a CSV, OFX, QFX or QIF file from your bank or another app. It’s read on this phone, and you check it before anything is saved."
        action={{ label: 'Choose a file', onPress: flow.pickFile }}
      />
      {pastImports.length > 0 && (
        <Section title="Past imports">
          <RowGroup>
            {pastImports.map((pastImport) => (
              <PastImportRow key={pastImport.id} pastImport={pastImport} />
            ))}
          </RowGroup>
        </Section>
      )}
    </PanelScreen>
  );
}
