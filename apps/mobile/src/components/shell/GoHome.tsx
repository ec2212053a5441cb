import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';

/** For an address that names nothing in this vault. */
export function GoHome(): ReactNode {
  return <Redirect href="/" />;
}
