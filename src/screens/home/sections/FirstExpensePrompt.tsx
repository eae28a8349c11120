import type { ReactNode } from 'react';

import { EmptyState } from '@/components/feedback/EmptyState';
import { openSheet } from '@/components/overlays/overlayStore';
import { ExpenseEditor } from '@/screens/expenses/ExpenseEditor';

export function FirstExpensePrompt(): ReactNode {
  return (
    <EmptyState
      icon="receipt-text-plus"
      title="Your briefing starts here"
      message="Log what you spend, and this page shows how your month is going."
      action={{ label: 'Add your first expense', onPress: () => openSheet(ExpenseEditor, {}) }}
    />
  );
}
