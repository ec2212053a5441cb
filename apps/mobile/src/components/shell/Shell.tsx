import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useWallet, useWalletState } from '../../lock/useWallet';
import type { Phase } from '../../lock/wallet';
import { SessionContext } from '../../session/useSession';
import { BoxArt } from '../kit/BoxArt';
import { BiometricsOffer, FirstRun } from '../lock/FirstRun';
import { LockScreen } from '../lock/LockScreen';
import { BrokenVault, KeysLost, Unavailable } from '../lock/TroubleScreens';
import { CrashBoundary } from './CrashBoundary';
import { OverlayHost } from './OverlayHost';
import { ToastHost } from './ToastHost';
import { VaultRouter } from './VaultRouter';

function PhaseView({ phase }: { readonly phase: Phase }): ReactNode {
  const offeringBiometrics = useWalletState((state) => state.offeringBiometrics);
  switch (phase.kind) {
    case 'starting':
      return null;
    case 'fresh':
      return <FirstRun />;
    case 'locked':
      return <LockScreen />;
    case 'keys-lost':
      return <KeysLost />;
    case 'unavailable':
      return <Unavailable fault={phase.fault} />;
    case 'broken':
      return <BrokenVault fault={phase.fault} access={phase.access} />;
    case 'open':
      return offeringBiometrics ? <BiometricsOffer /> : <VaultRouter />;
  }
}

/** What the app switcher's snapshot shows. */
function Cover(): ReactNode {
  const present = useWalletState((state) => state.present);
  if (present) return null;
  return (
    <View testID="cover" className="absolute inset-0 items-center justify-center bg-paper">
      <BoxArt />
    </View>
  );
}

export function Shell(): ReactNode {
  const { autoLock, launch } = useWallet();
  const phase = useWalletState((state) => state.phase);
  const lockCount = useWalletState((state) => state.lockCount);

  function noteTouch(): false {
    autoLock.touch();
    return false;
  }

  return (
    <View className="flex-1 overflow-hidden bg-paper" onStartShouldSetResponderCapture={noteTouch}>
      <CrashBoundary onCrash={launch}>
        <SessionContext key={lockCount} value={phase.kind === 'open' ? phase.session : null}>
          <OverlayHost key={phase.kind}>
            <PhaseView phase={phase} />
          </OverlayHost>
          <ToastHost />
        </SessionContext>
      </CrashBoundary>
      <Cover />
    </View>
  );
}
