export { expect } from '@playwright/test';

export * from './account';
export * from './browser';
export * from './fixtures';
export * from './mail';
export * from './stack';
