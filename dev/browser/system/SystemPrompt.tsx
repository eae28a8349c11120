import type { ReactNode } from 'react';

import { Button } from '@/components/controls/Button';
import { IconTile } from '@/components/IconTile';
import { Inline, Stack } from '@/components/layout/Stack';
import { Text } from '@/components/Text';
import { createThemedStyles } from '@/themes/ThemeContext';
import { borderWidth, size, spacing } from '@/themes/tokens';

import type { Prompt } from './promptStore';

export function SystemPrompt({ prompt }: { prompt: Prompt }): ReactNode {
  const styles = useStyles();
  const { icon, title, message, acceptLabel, declineLabel, onAnswer } = prompt;
  return (
    <Stack role="region" aria-label={title} align="center" style={styles.dock}>
      <Stack gap="lg" style={styles.content}>
        <Inline>
          <IconTile icon={icon} size="lg" />
          <Stack gap="xxs" fill>
            <Text variant="button">{title}</Text>
            <Text variant="caption">{message}</Text>
          </Stack>
        </Inline>
        <Inline gap="sm">
          <Button
            variant="secondary"
            isCompact
            fill
            label={declineLabel}
            onPress={() => onAnswer(false)}
          />
          <Button isCompact fill label={acceptLabel} onPress={() => onAnswer(true)} />
        </Inline>
      </Stack>
    </Stack>
  );
}

const useStyles = createThemedStyles((colors) => ({
  dock: {
    borderTopWidth: borderWidth.container,
    borderColor: colors.strongOutline,
    backgroundColor: colors.raisedCard,
  },
  content: { width: '100%', maxWidth: size.columnWidth, padding: spacing.gutter },
}));
