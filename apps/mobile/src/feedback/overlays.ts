import { createContext, type ReactNode, use } from 'react';
import { createStore, type StoreApi } from 'zustand';

/** Called without a value, it dismisses the overlay. */
export type Close<T> = (value?: T) => void;
export type OpenOverlay = <T>(render: (close: Close<T>) => ReactNode) => Promise<T | undefined>;

interface Layer {
  readonly id: number;
  readonly view: ReactNode;
  readonly close: () => void;
}

/**
 * Dialogs, sheets and full-screen steps whose answer can be awaited. They are plain views and not
 * native modals, which could outlive a lock and escape the cover.
 */
export interface Overlays {
  readonly layers: StoreApi<readonly Layer[]>;
  readonly open: OpenOverlay;
  /** After the returned function is called, every overlay is dismissed and none can open. */
  readonly attach: () => () => void;
}

export function createOverlays(): Overlays {
  const layers = createStore<readonly Layer[]>(() => []);
  let detached = false;
  let nextId = 0;

  function open<T>(render: (close: Close<T>) => ReactNode): Promise<T | undefined> {
    if (detached) return Promise.resolve(undefined);
    const id = nextId++;
    return new Promise((resolve) => {
      const close: Close<T> = (value) => {
        layers.setState((all) => all.filter((layer) => layer.id !== id), true);
        resolve(value);
      };
      layers.setState((all) => [...all, { id, close, view: render(close) }], true);
    });
  }

  function attach(): () => void {
    detached = false;
    return () => {
      detached = true;
      for (const layer of layers.getState()) layer.close();
    };
  }

  return { layers, open, attach };
}

export const OverlayContext = createContext<OpenOverlay>(() => Promise.resolve(undefined));

export function useOverlay(): OpenOverlay {
  return use(OverlayContext);
}
