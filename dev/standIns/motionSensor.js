/** Pressing the S key stands in for shaking the phone. */
export const motionSensor = {
  subscribeToShakes(onShake) {
    const handleKeyUp = (event) => event.key === 's' && onShake();
    window.addEventListener('keyup', handleKeyUp);
    return () => window.removeEventListener('keyup', handleKeyUp);
  },
};
