import { ExpoRoot } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { useSession } from '../../session/useSession';

const ROUTES = require.context('../../../app');

/** The router exists only while a vault is open, so nothing can navigate past Lock. */
export function VaultRouter(): ReactNode {
  const { store } = useSession();
  const [start] = useState(() => store.getState().path);
  return <ExpoRoot context={ROUTES} location={start} />;
}
