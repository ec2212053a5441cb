import './workbench.css';

import { App } from '@tuckbox/mobile/src/App';
import { PALETTES } from '@tuckbox/mobile/src/theme/tokens';
import type { ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { useStore } from 'zustand';

import type { BrowserDevice } from '../browserDevice';
import { live } from '../standins/browserPhone';
import { Panel } from './Panel';

/** The app in a phone-sized frame beside the control panel, which a narrow window folds away. */
export function Workbench({ device }: { readonly device: BrowserDevice }): ReactNode {
  const panelOpen = useStore(live, (state) => state.panelOpen);
  const palette = PALETTES[useColorScheme() === 'dark' ? 'dark' : 'light'];
  const colors = Object.fromEntries(
    Object.entries(palette).map(([name, value]) => [`--${name}`, value]),
  );
  return (
    <div className="workbench" data-panel={panelOpen ? 'open' : 'folded'} style={colors}>
      <button
        className="handle"
        aria-expanded={panelOpen}
        onClick={() => live.setState({ panelOpen: !panelOpen })}>
        Control panel
      </button>
      <main className="phone">
        <App device={device} />
      </main>
      <Panel device={device} />
    </div>
  );
}
