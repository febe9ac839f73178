export { createMemoryNotifications as createFakeNotifications } from '../../dev/standIns/createMemoryNotifications';
