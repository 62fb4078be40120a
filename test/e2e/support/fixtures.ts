import { test as baseTest } from '@playwright/test';

import { type Stack, startStack } from './stack';

const STACK_START_TIMEOUT_MS = 300_000;

interface TestFixtures {
  /** Set with `test.use` to run at another date than 2026-04-16. */
  currentDate: string | undefined;
  /** Set with `test.use` when a test changes what all users share, such as the date. */
  isStackPrivate: boolean;
  /** Set with `test.use` to skip drawing the map, which is slow without a GPU. */
  isMapBlank: boolean;
  stack: Stack;
}

interface WorkerFixtures {
  sharedStacks: Map<string | undefined, Stack>;
}

export const test = baseTest.extend<TestFixtures, WorkerFixtures>({
  currentDate: [undefined, { option: true }],
  isStackPrivate: [false, { option: true }],
  isMapBlank: [false, { option: true }],

  context: async ({ context, isMapBlank }, provide) => {
    await context.addInitScript(`window.isMapBlank = ${isMapBlank}`);
    await provide(context);
  },

  sharedStacks: [
    async ({}, provide) => {
      const stacksByDate = new Map<string | undefined, Stack>();
      await provide(stacksByDate);
      await Promise.all([...stacksByDate.values()].map(stack => stack.stop()));
    },
    { scope: 'worker' },
  ],

  stack: [
    async ({ currentDate, isStackPrivate, sharedStacks }, provide) => {
      if (isStackPrivate) {
        const privateStack = await startStack(currentDate);
        await provide(privateStack);
        await privateStack.stop();
      } else {
        const sharedStack = sharedStacks.get(currentDate) ?? (await startStack(currentDate));
        sharedStacks.set(currentDate, sharedStack);
        await provide(sharedStack);
      }
    },
    { timeout: STACK_START_TIMEOUT_MS },
  ],
});
