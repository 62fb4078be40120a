import type { StartListening } from '../CreateStore';

export function registerWidgetListeners(_startListening: StartListening): void {}
