export { VaultStack as default } from '../src/components/shell/VaultStack';

// The tabs lie under whichever screen an unlock returns to.
export const unstable_settings = { anchor: '(tabs)' };
