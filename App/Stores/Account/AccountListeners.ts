import type { StartListening } from '../CreateStore';

export function registerAccountListeners(_startListening: StartListening): void {}
