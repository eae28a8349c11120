import type { FileRecord } from '@waypurse/domain/files/fileRecord';
import type { ReactNode } from 'react';

import type { ButtonAction } from '@/components/controls/Button';
import { IconButton } from '@/components/controls/IconButton';
import { Card } from '@/components/layout/Card';
import { Section } from '@/components/layout/Section';
import { Text } from '@/components/Text';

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
        <Card>
          <Text color="secondaryText">{emptyMessage}</Text>
        </Card>
      )}
    </Section>
  );
}
