import type { Recommendation, RecommendationKind } from '@waypurse/domain/insights/rules/rule';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/controls/IconButton';
import type { IconName } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/rows/ListRow';
import type { Tone } from '@/themes/palettes';
import { spacing } from '@/themes/tokens';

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

export function RecommendationRow({
  recommendation,
}: {
  recommendation: Recommendation;
}): ReactNode {
  const { kind, title, detail } = recommendation;
  const { performAction, dismissRecommendation } = useRecommendationActions(recommendation);
  return (
    <View>
      <ListRow
        title={title}
        subtitle={detail}
        isMultiline
        leading={<IconTile {...APPEARANCES[kind]} />}
        trailing={<View style={styles.buttonSpace} />}
        onPress={performAction}
      />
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
  buttonSpace: { width: spacing.sm },
  button: { position: 'absolute', top: 0, right: 0 },
});
