import { useNavigation } from '@react-navigation/native';
import { buildDismissal, buildDismissalUndo } from '@waypurse/domain/insights/recommendations';
import type { Recommendation } from '@waypurse/domain/insights/rules/rule';

import { reportOutcome } from '@/components/feedback/failure';
import { openSheet } from '@/components/overlays/overlayStore';
import { useCurrentMonth } from '@/data/clock';
import { useCommit } from '@/data/ledger';
import { BudgetEditor } from '@/screens/budgets/BudgetEditor';
import { ReminderEditor } from '@/screens/reminders/ReminderEditor';

interface RecommendationActions {
  performAction(): void;
  dismissRecommendation(): Promise<boolean>;
}

export function useRecommendationActions(recommendation: Recommendation): RecommendationActions {
  const navigation = useNavigation();
  const commit = useCommit();
  const month = useCurrentMonth();
  const { action } = recommendation;

  function performAction(): void {
    switch (action.type) {
      case 'open_expenses':
        navigation.navigate('FilteredExpenses', action.filter);
        break;
      case 'open_merchant':
        navigation.navigate('Merchant', { name: action.name });
        break;
      case 'open_goal':
        navigation.navigate('Goal', { id: action.id });
        break;
      case 'open_vehicle':
        navigation.navigate('Vehicle', { id: action.id });
        break;
      case 'add_budget':
        openSheet(BudgetEditor, { initial: action.initial });
        break;
      case 'add_reminder':
        openSheet(ReminderEditor, { initial: action.initial });
    }
  }

  function undoDismissal(): Promise<boolean> {
    return reportOutcome(
      commit('Restored recommendation', buildDismissalUndo(recommendation, month)),
    );
  }

  function dismissRecommendation(): Promise<boolean> {
    return reportOutcome(
      commit('Dismissed recommendation', buildDismissal(recommendation, month)),
      {
        title: 'Hidden for this month',
        action: { label: 'Undo', onPress: undoDismissal },
      },
    );
  }

  return { performAction, dismissRecommendation };
}
