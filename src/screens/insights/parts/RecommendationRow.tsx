import type {
  Recommendation,
  RecommendationAction,
  RecommendationKind,
} from '@waypurse/domain/insights/rules/rule';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/controls/IconButton';
import type { IconName } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/rows/ListRow';
import { Text } from '@/components/Text';
import type { Tone } from '@/themes/palettes';
import { spacing, tileSize } from '@/themes/tokens';

import { useRecommendationActions } from './useRecommendationActions';

const APPEARANCES: Record<RecommendationKind, { icon: IconName; tone: Tone }> = {
  over_budget: { icon: 'gauge-full', tone: 'negative' },
  budget_pace: { icon: 'speedometer', tone: 'warning' },
  suggested_limit: { icon: 'lightbulb-on', tone: 'brand' },
  merchant_increase: { icon: 'trending-up', tone: 'warning' },
  price_rise: { icon: 'tag-arrow-up', tone: 'warning' },
  missing_reminder: { icon: 'bell-plus', tone: 'brand' },
  double_entry: { icon: 'content-copy', tone: 'warning' },
  goal_behind: { icon: 'piggy-bank', tone: 'warning' },
  document_expiry: { icon: 'file-clock', tone: 'warning' },
};

const ACTION_LABELS: Record<RecommendationAction['type'], string> = {
  open_expenses: 'Review expenses',
  open_merchant: 'See its history',
  open_goal: 'Open goal',
  open_vehicle: 'Open vehicle',
  add_budget: 'Set limit',
  add_reminder: 'Set a reminder',
};

export function RecommendationRow({
  recommendation,
}: {
  recommendation: Recommendation;
}): ReactNode {
  const { kind, title, detail, action } = recommendation;
  const { performAction, dismissRecommendation } = useRecommendationActions(recommendation);
  return (
    <View>
      <ListRow
        title={title}
        subtitle={detail}
        isMultiline
        leading={<IconTile {...APPEARANCES[kind]} />}
        accessory={<View style={styles.buttonSpace} />}
        onPress={performAction}
      >
        <Text variant="strongCaption" color="brandText" style={styles.actionLabel}>
          {ACTION_LABELS[action.type]}
        </Text>
      </ListRow>
      {/* A sibling of the row, because a screen reader cannot reach a button inside another. */}
      <View style={styles.button}>
        <IconButton
          icon="close"
          label={`Dismiss: ${title}`}
          variant="plain"
          color="faintText"
          onPress={dismissRecommendation}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  actionLabel: { marginTop: -spacing.label, marginLeft: tileSize.md + spacing.md },
  buttonSpace: { width: spacing.sm },
  button: { position: 'absolute', top: 0, right: 0 },
});
