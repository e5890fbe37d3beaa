import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { createContext, Fragment, use, useMemo, useState, type ReactNode } from 'react';

import { ActionSheet, type ActionSheetOptions } from './ActionSheet';
import { ConfirmDialog, type ConfirmOptions } from './ConfirmDialog';

type Dialogs = {
  confirm: (options: ConfirmOptions) => Promise<boolean>;
  /** Resolves to the chosen option's value, or to undefined if the sheet is dismissed. */
  chooseAction: <const Value>(options: ActionSheetOptions<Value>) => Promise<Value | undefined>;
};

const DialogsContext = createContext<Dialogs | null>(null);

export function useDialogs(): Dialogs {
  const dialogs = use(DialogsContext);
  if (!dialogs) throw new Error('useDialogs must be called inside UiProvider.');
  return dialogs;
}

let nextDialogId = 0;

/** Hosts sheets and dialogs. Dialogs are queued and shown one at a time. */
export function DialogsProvider({ children }: { children: ReactNode }) {
  const [queue, setQueue] = useState<{ id: number; element: ReactNode }[]>([]);

  const dialogs = useMemo<Dialogs>(() => {
    function enqueueDialog<Result>(renderDialog: (onResult: (result: Result) => void) => ReactNode): Promise<Result> {
      return new Promise((resolve) => {
        const id = nextDialogId++;
        const element = renderDialog((result) => {
          setQueue((entries) => entries.filter((entry) => entry.id !== id));
          resolve(result);
        });
        setQueue((entries) => [...entries, { id, element }]);
      });
    }
    return {
      confirm: (options) => enqueueDialog((onResult) => <ConfirmDialog {...options} onResult={onResult} />),
      chooseAction: (options) => enqueueDialog((onResult) => <ActionSheet {...options} onResult={onResult} />),
    };
  }, []);

  const [current] = queue;
  return (
    <DialogsContext value={dialogs}>
      <BottomSheetModalProvider>
        {children}
        {current && <Fragment key={current.id}>{current.element}</Fragment>}
      </BottomSheetModalProvider>
    </DialogsContext>
  );
}
