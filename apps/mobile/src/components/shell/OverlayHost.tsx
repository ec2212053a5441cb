import { type ReactNode, useEffect, useState } from 'react';
import { Keyboard, View } from 'react-native';
import { useStore } from 'zustand';

import { createOverlays, OverlayContext } from '../../feedback/overlays';
import { useWallet } from '../../lock/useWallet';

interface LayerProps {
  readonly buried: boolean;
  readonly children: ReactNode;
}

/** Only the top layer can be reached, by screen reader or by keyboard. */
function Layer({ buried, children }: LayerProps): ReactNode {
  return (
    <View
      collapsable={false}
      className="absolute inset-0"
      aria-hidden={buried}
      {...{ inert: buried }}>
      {children}
    </View>
  );
}

export function OverlayHost({ children }: { readonly children: ReactNode }): ReactNode {
  const { system } = useWallet().device;
  const [overlays] = useState(createOverlays);
  const layers = useStore(overlays.layers);
  const top = layers.at(-1);

  useEffect(() => overlays.attach(), [overlays]);
  useEffect(() => {
    if (!top) return undefined;
    Keyboard.dismiss();
    return system.onBack(top.close);
  }, [top, system]);

  return (
    <OverlayContext value={overlays.open}>
      <Layer buried={top !== undefined}>{children}</Layer>
      {layers.map((layer) => (
        <Layer key={layer.id} buried={layer !== top}>
          {layer.view}
        </Layer>
      ))}
    </OverlayContext>
  );
}
