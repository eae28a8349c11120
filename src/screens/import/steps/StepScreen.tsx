import type { ReactNode } from 'react';

import { Button } from '@/components/controls/Button';
import { Banner } from '@/components/feedback/Banner';
import { PanelScreen } from '@/components/layout/PanelScreen';
import { Section } from '@/components/layout/Section';

import type { ImportFlow } from '../useImportFlow';

interface StepScreenProps {
  flow: ImportFlow;
  fileName: string;
  question: string;
  explanation: string;
  children: ReactNode;
}

/** One question about the chosen file. */
export function StepScreen({
  flow,
  fileName,
  question,
  explanation,
  children,
}: StepScreenProps): ReactNode {
  return (
    <PanelScreen title="Import" subtitle={fileName}>
      {flow.failure !== null && <Banner tone="negative" message={flow.failure} />}
      <Section title={question} caption={explanation} />
      {children}
      <Button variant="text" label="Use another file" onPress={flow.restartFlow} />
    </PanelScreen>
  );
}
