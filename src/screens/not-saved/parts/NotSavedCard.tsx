import type { ReactNode } from 'react';

import { Button } from '@/components/controls/Button';
import { reportOutcome } from '@/components/feedback/failure';
import { IconTile } from '@/components/IconTile';
import { Inline } from '@/components/layout/Stack';
import { requestConfirmation } from '@/components/overlays/confirm';
import { CardRow } from '@/components/rows/CardRow';
import type { NotSavedItem } from '@/data/sync';

import { createEditorOpener } from './editors';

export function NotSavedCard({ item }: { item: NotSavedItem }): ReactNode {
  const { label, rejection, writes } = item;
  const openEditor = createEditorOpener(writes);
  const dismissItem = (): Promise<boolean> => reportOutcome(item.dismiss());

  async function confirmDismissal(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Dismiss this change?',
      message: `“${label}” will be thrown away.`,
      confirmLabel: 'Dismiss',
    });
    if (isConfirmed) await dismissItem();
  }

  return (
    <CardRow
      title={label}
      subtitle={rejection.fields ? Object.values(rejection.fields).join('. ') : rejection.message}
      leading={<IconTile icon="cloud-alert" tone="negative" />}
      isMultiline
    >
      <Inline gap="sm" justify="flex-end" wrap>
        <Button variant="text" label="Dismiss" onPress={confirmDismissal} />
        <Button
          variant="secondary"
          isCompact
          label="Try again"
          onPress={() => reportOutcome(item.retry())}
        />
        {openEditor && (
          <Button isCompact icon="pencil" label="Fix" onPress={() => openEditor(dismissItem)} />
        )}
      </Inline>
    </CardRow>
  );
}
