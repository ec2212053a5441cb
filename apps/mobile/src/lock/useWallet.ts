import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { Wallet, WalletState } from './wallet';

export const WalletContext = createContext<Wallet | null>(null);

export function useWallet(): Wallet {
  const wallet = use(WalletContext);
  if (!wallet) throw new Error('Used outside App');
  return wallet;
}

export function useWalletState<T>(selector: (state: WalletState) => T): T {
  return useStore(useWallet().store, selector);
}
