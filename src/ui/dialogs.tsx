import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { createContext, Fragment, use, useMemo, useState, type ReactNode } from 'react';

import { ActionSheet, type ActionSheetOptions } from './ActionSheet';
import { ConfirmDialog, type ConfirmOptions } from './ConfirmDialog';

type Dialogs = {
  confirm: (options: ConfirmOptions) => Promise<boolean>;
  /** Resolves to the chosen option's value, or to undefined if the sheet is dismissed. */
  chooseAction: <const Value>(options: ActionSheetOptions<Value>) => Promise<Value | undefined>;
  /** Closes the open dialog and the queued ones, as if the user had cancelled each. */
  cancelDialogs: () => void;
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
    const cancelHandlers = new Map<number, () => void>();

    function enqueueDialog<Result>(
      cancelResult: Result,
      renderDialog: (onResult: (result: Result) => void) => ReactNode,
    ): Promise<Result> {
      return new Promise((resolve) => {
        const id = nextDialogId++;
        function closeDialog(result: Result): void {
          cancelHandlers.delete(id);
          setQueue((entries) => entries.filter((entry) => entry.id !== id));
          resolve(result);
        }
        cancelHandlers.set(id, () => closeDialog(cancelResult));
        const element = renderDialog(closeDialog);
        setQueue((entries) => [...entries, { id, element }]);
      });
    }

    return {
      confirm: (options) => enqueueDialog(false, (onResult) => <ConfirmDialog {...options} onResult={onResult} />),
      chooseAction: <Value,>(options: ActionSheetOptions<Value>) =>
        enqueueDialog<Value | undefined>(undefined, (onResult) => <ActionSheet {...options} onResult={onResult} />),
      cancelDialogs: () => cancelHandlers.forEach((cancelDialog) => cancelDialog()),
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
