export function createFakeMotionSensor() {
  const listeners = new Set();
  return {
    subscribeToShakes(onShake) {
      listeners.add(onShake);
      return () => listeners.delete(onShake);
    },
    emitShake: () => listeners.forEach((onShake) => onShake()),
  };
}
