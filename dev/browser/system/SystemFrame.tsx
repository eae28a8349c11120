import type { ReactNode } from 'react';

import { Stack } from '@/components/layout/Stack';
import { THEMES } from '@/themes/palettes';
import { ThemeContext } from '@/themes/ThemeContext';

import { NotificationTray } from './NotificationTray';
import { usePrompts } from './promptStore';
import { SystemPrompt } from './SystemPrompt';

// Unlike a phone, a browser can search and copy the transparent text beneath the lock screen.
// The property is inherited. A descendant selector would restyle every screen that a sheet hides.
const LOCKED_CONTENT_CSS = '#private-content[aria-hidden="true"] { visibility: hidden }';

/** Draws the operating system's prompts and notifications, always dark to set them apart. */
export function SystemFrame({ children }: { children: ReactNode }): ReactNode {
  const prompt = usePrompts().at(-1);
  return (
    <Stack gap="none" fill>
      <style>{LOCKED_CONTENT_CSS}</style>
      {children}
      <ThemeContext value={THEMES.dark}>
        {prompt && <SystemPrompt prompt={prompt} />}
        <NotificationTray />
      </ThemeContext>
    </Stack>
  );
}
