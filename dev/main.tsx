/** The entry point of the browser preview. It passes stand-ins for the phone to the app. */
import { createRoot } from 'react-dom/client';

import { App } from '../App/App';
import { createRuntime, type Runtime } from '../App/Runtime';
import { createFakeDevice, createFakeServices, type FakeDevice } from './fakes/createFakeServices';

declare global {
  interface Window {
    /** A test can set initial values before the page loads. */
    fakeDevice: FakeDevice;
    runtime: Runtime;
  }
}

window.fakeDevice = { ...createFakeDevice(), ...window.fakeDevice };

window.runtime = createRuntime({
  ...createFakeServices(window.fakeDevice),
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

createRoot(document.getElementById('root')!).render(<App runtime={window.runtime} />);
