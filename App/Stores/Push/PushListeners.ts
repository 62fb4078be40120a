import type { StartListening } from '../CreateStore';

export function registerPushListeners(_startListening: StartListening): void {}
