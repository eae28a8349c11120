import { useState } from 'react';

/** State that follows `defaultState` until it is set, and again once the route gets new `params`. */
export function useStateFromParams<State>(
  params: unknown,
  defaultState: State,
): [state: State, setState: (state: State) => void] {
  const [edit, setEdit] = useState<{ params: unknown; state: State } | null>(null);
  const isEdited = edit !== null && edit.params === params;
  return [isEdited ? edit.state : defaultState, (state) => setEdit({ params, state })];
}
