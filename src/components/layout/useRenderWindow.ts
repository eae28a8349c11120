import { startTransition, useEffect, useState } from 'react';

const ITEMS_PER_STEP = 2;
const DISTANCE_PER_STEP = 100;
/** By this step, enough items are mounted to fill a screen. */
const FILLED_STEP = 6;
/** A list that has not been scrolled keeps few rows off screen, since a save re-renders them all. */
const RESTING_STEP = FILLED_STEP + 1;
const SCROLLING_STEP = FILLED_STEP + 8;

interface RenderWindow {
  /** How many of the items to give the list. */
  itemLimit: number;
  /** How far beyond the viewport rows are rendered, in points. */
  drawDistance: number;
  /** Call this on each scroll event. */
  extendWindow(): void;
}

/**
 * FlashList renders new rows in layout effects, which React cannot interrupt. So a list's window
 * grows in small steps, from its visible rows or, if `isIncremental`, from none.
 */
export function useRenderWindow(isIncremental: boolean): RenderWindow {
  const [step, setStep] = useState(isIncremental ? 0 : FILLED_STEP);
  useEffect(() => {
    if (step < RESTING_STEP) startTransition(() => setStep(step + 1));
  }, [step]);

  return {
    itemLimit: step < FILLED_STEP ? step * ITEMS_PER_STEP : Infinity,
    drawDistance: Math.max(step - FILLED_STEP, 0) * DISTANCE_PER_STEP,
    extendWindow: () => setStep(Math.min(step + 1, SCROLLING_STEP)),
  };
}
