import type { FileRecord } from '@waypurse/domain/files/fileRecord';
import type { ReactNode } from 'react';

import type { ButtonAction } from '@/components/controls/Button';
import { IconButton } from '@/components/controls/IconButton';
import { Section } from '@/components/layout/Section';
import { SectionHint } from '@/components/layout/SectionHint';

import { FileList } from './FileList';

interface FileSectionProps {
  title: string;
  records: readonly FileRecord[];
  emptyMessage: string;
  addAction: ButtonAction;
}

export function FileSection({
  title,
  records,
  emptyMessage,
  addAction,
}: FileSectionProps): ReactNode {
  return (
    <Section title={title} action={<IconButton icon="plus" {...addAction} />}>
      {records.length > 0 ? (
        <FileList records={records} />
      ) : (
        <SectionHint>{emptyMessage}</SectionHint>
      )}
    </Section>
  );
}
