import { createStore, type StoreApi } from 'zustand/vanilla';

export type MessageOptions = {
  title: string;
  message?: string;
  /** Defaults to true. Pass false while riding and in emergencies. */
  hasMascot?: boolean;
};

export type ConfirmOptions = MessageOptions & {
  confirmLabel: string;
  /** Defaults to "Cancel". */
  cancelLabel?: string;
  /** Makes cancelling the most prominent choice. */
  isDestructive?: boolean;
};

export type DialogRequest = MessageOptions &
  Partial<ConfirmOptions> & { resolve(isConfirmed: boolean): void };

type DialogState = { requests: DialogRequest[] };

/** A queue of dialogs, shown one at a time: iOS cannot present two modals at once. */
export type DialogStore = StoreApi<DialogState> & {
  confirm(options: ConfirmOptions): Promise<boolean>;
  inform(options: MessageOptions): Promise<void>;
  answer(request: DialogRequest, isConfirmed: boolean): void;
};

export function createDialogStore(): DialogStore {
  const store = createStore<DialogState>(() => ({ requests: [] }));

  function showDialog(options: MessageOptions | ConfirmOptions): Promise<boolean> {
    return new Promise((resolve) => {
      store.setState(({ requests }) => ({ requests: [...requests, { ...options, resolve }] }));
    });
  }

  return {
    ...store,
    confirm: showDialog,
    inform: async (options) => void (await showDialog(options)),
    answer(request, isConfirmed) {
      store.setState(({ requests }) => ({ requests: requests.filter((item) => item !== request) }));
      request.resolve(isConfirmed);
    },
  };
}
