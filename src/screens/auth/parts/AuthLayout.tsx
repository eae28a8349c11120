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
import { Wordmark } from '@/components/Wordmark';
import { createThemedStyles } from '@/themes/ThemeContext';
import { spacing } from '@/themes/tokens';
import { MAX_COMPACT_FONT_SCALE } from '@/themes/typography';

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
  return (
    <FormContext value={form}>
      <ScreenFrame>
        <FormScrollView alwaysBounceVertical={false}>
          <View style={styles.panel}>
            <Wordmark />
            <Stack gap="sm">
              <Text
                role="heading"
                variant="screenTitle"
                maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
              >
                {title}
              </Text>
              <Text color="secondaryText">{message}</Text>
            </Stack>
          </View>
          <Arch />
          <ScreenBody>
            <Stack gap="field" style={styles.fields}>
              {children}
            </Stack>
          </ScreenBody>
        </FormScrollView>
        <View style={[styles.footer, !isKeyboardVisible && { paddingBottom: bottomPadding }]}>
          {form.failure !== null && <Banner tone="negative" message={form.failure} />}
          <Button label={submitLabel} isBusy={form.isSubmitting} onPress={form.submit} />
          {!isKeyboardVisible && <Button variant="secondary" {...alternative} />}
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
  fields: { paddingVertical: spacing.sm },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
}));
