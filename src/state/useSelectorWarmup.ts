import { prepareSearchIndex } from './inbox';
import type { RootState } from './rootReducer';
import { selectTimeline } from './timeline';
import { useWarmup } from './useWarmup';

function* fillSelectors(state: RootState): Generator<void> {
  // The timeline of any ID indexes every collection by client.
  selectTimeline(state, '');
  yield* prepareSearchIndex(state);
}

/** Fills the selectors whose first run grows with the account. */
export function useSelectorWarmup(): void {
  useWarmup(fillSelectors);
}
