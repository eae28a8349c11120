import { create } from 'zustand';

import type { IconName } from '@/components/Icon';

interface PromptContent {
  icon: IconName;
  title: string;
  message: string;
  acceptLabel: string;
  declineLabel: string;
}

export interface Prompt extends PromptContent {
  id: number;
  onAnswer(isAccepted: boolean): void;
}

export const usePrompts = create<readonly Prompt[]>(() => []);

let nextPromptId = 1;

/** Asks what a phone's operating system would ask. Resolves with whether the user accepts. */
export function showSystemPrompt(content: PromptContent): Promise<boolean> {
  return new Promise((resolve) => {
    const id = nextPromptId++;
    function handleAnswer(isAccepted: boolean): void {
      usePrompts.setState((prompts) => prompts.filter((prompt) => prompt.id !== id), true);
      resolve(isAccepted);
    }
    usePrompts.setState(
      (prompts) => [...prompts, { ...content, id, onAnswer: handleAnswer }],
      true,
    );
  });
}
