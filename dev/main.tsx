/** The entry point of the browser preview. It passes stand-ins for the phone to the app. */
import { createRoot } from 'react-dom/client';

import { App } from '../App/App';
import { refreshInBackground } from '../App/BackgroundRefresh';
import { createRuntime, type Runtime } from '../App/Runtime';
import { createFakeDevice, createFakeServices, type FakeDevice } from './fakes/createFakeServices';
import { BlankMap } from './map/BlankMap';
import { PreviewMap } from './map/PreviewMap';
import { WidgetPreview } from './WidgetPreview';

declare global {
  interface Window {
    /** A test can set initial values before the page loads. */
    fakeDevice: FakeDevice;
    /** A test can set it before the page loads. */
    isMapBlank?: boolean;
    runtime: Runtime;
  }
}

window.fakeDevice = { ...createFakeDevice(), ...window.fakeDevice };

window.runtime = createRuntime({
  ...createFakeServices(window.fakeDevice),
  MapView: window.isMapBlank ? BlankMap : PreviewMap,
  secureStorage: {
    read: async name => localStorage.getItem(`keychain:${name}`),
    write: async (name, value) => localStorage.setItem(`keychain:${name}`, value),
    remove: async name => localStorage.removeItem(`keychain:${name}`),
  },
  sharing: {
    shareFile: async file => {
      window.fakeDevice.sharedFiles.push(file);
      const link = document.createElement('a');
      link.href = URL.createObjectURL(new Blob([file.content], { type: file.mimeType }));
      link.download = file.fileName;
      link.click();
    },
  },
});

window.runtime.services.backgroundTasks.schedule(() => refreshInBackground(window.runtime));

const isWidgetShown = new URLSearchParams(location.search).has('widget');

createRoot(document.getElementById('root')!).render(
  <>
    <App runtime={window.runtime} />
    {isWidgetShown && <WidgetPreview device={window.fakeDevice} />}
  </>,
);
