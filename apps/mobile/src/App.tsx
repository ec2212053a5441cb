import './i18n/setup';
import './theme/tailwind.css';

import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect, useState } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { Shell } from './components/shell/Shell';
import { WalletContext } from './lock/useWallet';
import { createWallet } from './lock/wallet';
import { watchDevice } from './lock/watchDevice';
import type { Device } from './ports';
import { Theme } from './theme/Theme';
import { useTypefaces } from './theme/useTypefaces';

void SplashScreen.preventAutoHideAsync();

export function App({ device }: { readonly device: Device }): ReactNode {
  const [wallet] = useState(() => createWallet(device));
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const ready = useTypefaces();

  useEffect(() => {
    void wallet.launch();
    const stopWatching = watchDevice(wallet);
    // Android can destroy the activity and keep the process.
    return () => {
      stopWatching();
      wallet.lock();
    };
  }, [wallet]);

  useEffect(() => {
    if (ready) SplashScreen.hide();
  }, [ready]);

  return (
    <WalletContext value={wallet}>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <StatusBar style="auto" />
          <Theme scheme={scheme}>{ready && <Shell />}</Theme>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </WalletContext>
  );
}
