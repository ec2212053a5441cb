// The package points TypeScript at its source, which does not compile outside its own repository.
declare module 'jail-monkey' {
  const detector: { isJailBroken(): boolean };
  export default detector;
}
