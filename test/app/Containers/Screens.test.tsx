/** Renders the whole app with React Native's own components, which the browser tests replace. */
import '@rnmapbox/maps/setup-jest';

import { MapView } from '@rnmapbox/maps';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { NativeModules } from 'react-native';

import { App } from '../../../App/App';
import { i18n } from '../../../App/Localization';
import { ARTICLE_IDS } from '../../../App/Models/Knowledge';
import { createMapboxMap } from '../../../App/Services/Native/MapboxMap';
import { navigationRef } from '../../../App/Services/NavigationService';
import { signedOut } from '../../../App/Stores/Session/SessionSlice';
import { toastShown } from '../../../App/Stores/Toast/ToastSlice';
import { emitLayoutEvents } from '../emitLayoutEvents';
import { startSignedInApp } from '../Stores/Widget/startSignedInApp';
import { API_RESPONSES } from './apiResponses';

jest.mock('react-native-sse');
jest.useFakeTimers({ now: new Date('2026-04-16T09:00:00+02:00') });

const APIARY_PARAMS = { apiaryId: 'a1' };

async function finishRendering() {
  await act(() => jest.advanceTimersByTimeAsync(500));
  await emitLayoutEvents();
  await act(() => jest.advanceTimersByTimeAsync(500));
  expect(findStringsOutsideText()).toEqual([]);
}

async function renderApp() {
  const { runtime } = await startSignedInApp(API_RESPONSES);
  runtime.services.MapView = createMapboxMap('pk.test');
  render(<App runtime={runtime} />);
  await finishRendering();
  return runtime.store;
}

async function openScreen(name, params?) {
  act(() => navigationRef.navigate(name, params));
  await finishRendering();
}

/** A phone throws for a string outside a Text, but neither the test renderer nor a browser does. */
function findStringsOutsideText() {
  return screen.UNSAFE_root.findAll(
    view => typeof view.type === 'string' && view.type !== 'Text',
  ).flatMap(view => view.children.filter(child => typeof child === 'string'));
}

beforeEach(() => {
  NativeModules.RNMBXModule.setAccessToken.mockResolvedValue('pk.test');
  jest.spyOn(console, 'error').mockClear();
});

afterEach(() => {
  expect(console.error).not.toHaveBeenCalled();
});

test.each([
  ['MapTab', undefined, 'History'],
  ['ApiariesTab', undefined, 'Cherry from about 17 April'],
  ['AlertsTab', undefined, 'Goat willow'],
  ['KnowledgeTab', undefined, 'What is the GTS?'],
  ['AssistantTab', undefined, 'Add a super.'],
  ['ApiaryDetail', APIARY_PARAMS, 'Season curve'],
  ['ApiaryAlerts', APIARY_PARAMS, 'Goat willow'],
  ['YearComparison', APIARY_PARAMS, 'Whole year'],
  ['Inbox', undefined, 'The threshold is reached.'],
  ['PlantProfile', { plantId: 'cherry' }, 'Prunus avium'],
  ['ApiaryEdit', APIARY_PARAMS, 'Edit apiary'],
  ['LocationPicker', { coordinates: { lat: 51.3, lon: 9.5 } }, 'Use this position'],
  ['BloomRecord', { ...APIARY_PARAMS, plantId: 'cherry' }, '12 April 2025'],
  ['Settings', undefined, 'imker@example.org'],
  ['VerifyEmail', undefined, 'Check your mailbox'],
  ['Feedback', undefined, 'What can we do better?'],
  ['Privacy', undefined, 'What we store'],
  ['Imprint', undefined, 'Example GmbH'],
  ['Credits', undefined, 'GeoSphere Austria'],
])('renders %s for a signed-in user', async (name, params, expectedText) => {
  await renderApp();

  await openScreen(name, params);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test.each([
  ['Welcome', undefined, 'Try demo'],
  ['Register', undefined, 'Create account'],
  ['ForgotPassword', undefined, 'Send code'],
  ['ResetPassword', { email: 'imker@example.org' }, 'Save password'],
])('renders %s after signing out', async (name, params, expectedText) => {
  const store = await renderApp();
  await act(async () => store.dispatch(signedOut()));

  await openScreen(name, params);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test.each(ARTICLE_IDS)('renders the article %s', async articleId => {
  await renderApp();

  await openScreen('KnowledgeArticle', { articleId });

  expect(screen.getByText(i18n.t(`knowledge:articles.${articleId}.title`))).toBeOnTheScreen();
});

test('a press on the map opens the sheet of its cell', async () => {
  await renderApp();

  fireEvent(screen.UNSAFE_getByType(MapView), 'press', { geometry: { coordinates: [9.5, 51.3] } });
  await finishRendering();

  expect(screen.getByText('Next threshold')).toBeOnTheScreen();
});

test('renders a toast', async () => {
  const store = await renderApp();

  act(() => store.dispatch(toastShown({ kind: 'success', message: 'Saved' })));
  await finishRendering();

  expect(screen.getByText('Saved')).toBeOnTheScreen();
});
