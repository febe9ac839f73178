export function createFakeMotionSensor() {
  return {};
}
