/** PINs and a passphrase for the sample vault and the tests. None of this reaches a phone build. */
export const MAIN_PIN = '482915';
export const DECOY_PIN = '111222';
export const NEW_PIN = '730846';
export const WRONG_PIN = '905173';
export const PASSPHRASE = 'river-stone-42';
export const WRONG_PASSPHRASE = 'river-stone-43';
