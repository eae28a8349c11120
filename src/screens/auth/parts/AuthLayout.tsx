import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button, type ButtonAction } from '@/components/controls/Button';
import { Banner } from '@/components/feedback/Banner';
import { type Form, FormContext } from '@/components/forms/FormContext';
import { FormScrollView } from '@/components/forms/FormScrollView';
import { Arch } from '@/components/layout/Arch';
import { ScreenBody } from '@/components/layout/ScreenBody';
import { ScreenFrame, useBottomPadding } from '@/components/layout/ScreenFrame';
import { Stack } from '@/components/layout/Stack';
import { Text } from '@/components/Text';
import { useIsKeyboardVisible } from '@/components/useIsKeyboardVisible';
import { useWindowTraits } from '@/components/useWindowTraits';
import { Wordmark } from '@/components/Wordmark';
import { createThemedStyles } from '@/themes/ThemeContext';
import { spacing } from '@/themes/tokens';

interface AuthLayoutProps {
  title: string;
  message: string;
  form: Form;
  submitLabel: string;
  /** The way to another of the signed-out screens. */
  alternative: ButtonAction;
  children: ReactNode;
}

/** A signed-out screen: the brand panel, the fields, and a submit button above the keyboard. */
export function AuthLayout({
  title,
  message,
  form,
  submitLabel,
  alternative,
  children,
}: AuthLayoutProps): ReactNode {
  const styles = useStyles();
  const bottomPadding = useBottomPadding();
  const isKeyboardVisible = useIsKeyboardVisible();
  const { isShort, hasLargeText } = useWindowTraits();
  const isCompact = isShort || hasLargeText;
  // With large text, a second fixed button would cover the fields, so it scrolls with them.
  const alternativeButton = <Button variant="secondary" {...alternative} />;
  return (
    <FormContext value={form}>
      <ScreenFrame>
        <FormScrollView alwaysBounceVertical={false}>
          <View style={[styles.panel, isCompact && styles.compactPanel]}>
            <Wordmark />
            <Stack gap="sm">
              <Text role="heading" variant="screenTitle">
                {title}
              </Text>
              <Text color="secondaryText">{message}</Text>
            </Stack>
          </View>
          <Arch />
          <ScreenBody>
            <Stack gap="field" style={styles.fields}>
              {children}
              {hasLargeText && alternativeButton}
            </Stack>
          </ScreenBody>
        </FormScrollView>
        <View style={[styles.footer, !isKeyboardVisible && { paddingBottom: bottomPadding }]}>
          {form.failure !== null && <Banner tone="negative" message={form.failure} />}
          <Button label={submitLabel} isBusy={form.isSubmitting} onPress={form.submit} />
          {!hasLargeText && !isKeyboardVisible && alternativeButton}
        </View>
      </ScreenFrame>
    </FormContext>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: {
    gap: spacing.xxl,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.xl,
    backgroundColor: colors.panel,
  },
  compactPanel: { gap: spacing.md, paddingVertical: spacing.md },
  fields: { paddingVertical: spacing.sm },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
}));
