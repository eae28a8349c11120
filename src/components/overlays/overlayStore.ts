import { type ComponentType, createElement, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { create } from 'zustand';

/** A sheet or dialog. */
export interface Overlay {
  id: number;
  element: ReactElement;
  /** True during its exit animation. */
  isClosing: boolean;
}

/** The overlays, from bottom to top. */
export const useOverlayStore = create<{ overlays: readonly Overlay[] }>(() => ({ overlays: [] }));

let nextOverlayId = 1;

export function findTopOverlay(overlays: readonly Overlay[]): Overlay | undefined {
  return overlays.findLast((overlay) => !overlay.isClosing);
}

/**
 * Shows `Component`, which renders a `Sheet` or `FormSheet`, above whatever is open.
 * It does nothing if `Component` is on top already, so a double tap opens one sheet.
 * @returns whether it was opened.
 */
export function openSheet<Props extends object>(
  Component: ComponentType<Props>,
  props: NoInfer<Props>,
): boolean {
  const { overlays } = useOverlayStore.getState();
  if (findTopOverlay(overlays)?.element.type === Component) return false;
  Keyboard.dismiss();
  const overlay = {
    id: nextOverlayId++,
    element: createElement(Component, props),
    isClosing: false,
  };
  useOverlayStore.setState({ overlays: [...overlays, overlay] });
  return true;
}

/** Starts the overlay's exit animation, after which the host removes it. */
export function closeOverlay(id: number): void {
  Keyboard.dismiss();
  useOverlayStore.setState(({ overlays }) => ({
    overlays: overlays.map((overlay) =>
      overlay.id === id ? { ...overlay, isClosing: true } : overlay,
    ),
  }));
}

export function removeOverlay(id: number): void {
  useOverlayStore.setState(({ overlays }) => ({
    overlays: overlays.filter((overlay) => overlay.id !== id),
  }));
}

export function clearOverlays(): void {
  useOverlayStore.setState({ overlays: [] });
}
