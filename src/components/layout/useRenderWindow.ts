import { startTransition, useEffect, useState } from 'react';

/** The header takes the first steps, one for each of its sections after the title. */
const HEADER_STEP = 2;
const ITEMS_PER_STEP = 2;
const DISTANCE_PER_STEP = 100;
/** By this step, enough items are mounted to fill a screen. */
const FILLED_STEP = HEADER_STEP + 6;
/** A list that has not been scrolled keeps few rows off screen, since a save re-renders them all. */
const RESTING_STEP = FILLED_STEP + 1;
const SCROLLING_STEP = FILLED_STEP + 10;

interface RenderWindow {
  /** How many of the header's sections to render. */
  sectionCount: number;
  /** How many of the items to give the list. */
  itemLimit: number;
  /** True while a section or an item is held back, and so nothing after them may be rendered. */
  isTruncated: boolean;
  /** How far beyond the viewport rows are rendered, in points. */
  drawDistance: number;
  /** Call this on each scroll event. */
  extendWindow(): void;
}

/**
 * FlashList renders new rows in layout effects, which React cannot interrupt. So a list's window
 * grows in small steps, from its visible rows or, if `isIncremental`, from its title alone.
 */
export function useRenderWindow(itemCount: number, isIncremental: boolean): RenderWindow {
  const firstStep = isIncremental ? 0 : FILLED_STEP;
  const [reachedStep, setReachedStep] = useState(firstStep);
  const step = Math.max(reachedStep, firstStep);
  const itemLimit =
    step < FILLED_STEP ? Math.max(step - HEADER_STEP, 0) * ITEMS_PER_STEP : Infinity;
  const isTruncated = step < HEADER_STEP || itemCount > itemLimit;
  // A short list stays at its step, so that the items which a sync brings are mounted gradually too.
  const shouldAdvance = step < FILLED_STEP ? isTruncated : step < RESTING_STEP;
  useEffect(() => {
    if (shouldAdvance) startTransition(() => setReachedStep(step + 1));
  }, [shouldAdvance, step]);

  return {
    sectionCount: Math.min(step, HEADER_STEP),
    itemLimit,
    isTruncated,
    drawDistance: Math.max(step - FILLED_STEP, 0) * DISTANCE_PER_STEP,
    extendWindow: () => setReachedStep(Math.min(step + 1, SCROLLING_STEP)),
  };
}
